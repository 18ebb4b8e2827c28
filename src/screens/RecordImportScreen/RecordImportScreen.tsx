import { TEMPLATES } from '@cuemark/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import pluralize from 'pluralize';
import { useState } from 'react';
import { EmptyState, Header, LoadingState, Screen } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { getRecordTarget } from '../../recordFiles';
import type { ScreenProps } from '../../types';
import { getObjectId } from '../../utils/getObjectId';
import { ImportReview } from './ImportReview';
import { SourceChooser } from './SourceChooser';
import type { ImportSource } from './types';

export function RecordImportScreen({ route, navigation }: ScreenProps<'CsvImport'>) {
  const { scope } = route.params;
  const { database, recordImporter } = useServices();
  const workspace = useWorkspace();
  const [source, setSource] = useState<(ImportSource & { skipsPool?: boolean }) | null>(null);
  const {
    data: target,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['importTarget', source && getObjectId(source)],
    queryFn: source
      ? () =>
          source.skipsPool
            ? getRecordTarget(database, workspace, scope)
            : recordImporter.readTarget(workspace, scope)
      : skipToken,
    structuralSharing: false,
  });

  const noun = scope === 'client' ? 'client' : TEMPLATES[workspace.templateId].productNoun.singular;
  const header = (
    <Header
      title={`Import ${pluralize(noun)}`}
      caption={[workspace.orgId && workspace.name, source?.name].filter(Boolean).join(' · ') || undefined}
      onBack={() => (source ? setSource(null) : navigation.goBack())}
    />
  );
  if (source && target)
    return (
      <ImportReview header={header} source={source} target={target} noun={noun} refreshTarget={refetch} />
    );
  return (
    <Screen header={header} scroll={!source}>
      {!source ? (
        <SourceChooser scope={scope} workspace={workspace} noun={noun} onChoose={setSource} />
      ) : isFetching ? (
        <LoadingState label={`Looking for ${pluralize(noun)} you already have`} />
      ) : (
        <EmptyState
          icon={CloudOff}
          title="Can't check the pool"
          message="Connect and try again, so that clients who are already in the pool aren't added twice."
          action={{ label: 'Try again', onPress: () => void refetch() }}
          secondaryAction={{
            label: 'Continue without checking',
            onPress: () => setSource({ ...source, skipsPool: true }),
          }}
        />
      )}
    </Screen>
  );
}
