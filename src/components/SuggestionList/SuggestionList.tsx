import type { Client } from '@cuemark/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useClock } from '../../hooks/useClock';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useServices } from '../../hooks/useServices';
import type { PendingSuggestions } from '../../hooks/useSuggestions';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { acceptAdditions, isAddition, type Suggestion } from '../../suggestions';
import { PagedGroup } from '../PagedGroup';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';
import { useAsyncAction } from '../useAsyncAction';
import { GenerateSuggestionsItem } from './GenerateSuggestionsItem';
import { SuggestionRow } from './SuggestionRow';

interface SuggestionListProps extends PendingSuggestions {
  title?: string;
  client: Client;
  /** Shows only the first rows, and therefore no "Accept all". */
  paged?: boolean;
}

export function SuggestionList({
  title,
  noteId,
  suggestions,
  canGenerate,
  client,
  paged,
}: SuggestionListProps) {
  const { database, dependencies } = useServices();
  const reader = useDatabaseReader();
  const { now } = useClock();
  const workspace = useWorkspaceById(client.orgId);
  const [acceptSuggestions, isAccepting] = useAsyncAction(() =>
    acceptAdditions(database, workspace, suggestions, dependencies.clock.now()),
  );
  const groupProps = {
    title,
    footnote: client.orgId
      ? `What you accept is saved to this client in ${workspace.name}. A private note stays private.`
      : undefined,
  };
  const renderRow = (suggestion: Suggestion) => (
    <SuggestionRow key={suggestion.id} suggestion={suggestion} client={client} />
  );
  const generateItem = canGenerate && <GenerateSuggestionsItem noteId={noteId} />;

  if (paged)
    return (
      <PagedGroup {...groupProps} items={suggestions} renderItem={renderRow}>
        {generateItem}
      </PagedGroup>
    );
  const additionCount = suggestions.filter((suggestion) =>
    isAddition(reader, workspace, client, suggestion, now),
  ).length;
  const hasReplacements = additionCount < suggestions.length;
  return (
    <SettingsGroup {...groupProps}>
      {suggestions.map(renderRow)}
      {(additionCount > 1 || isAccepting) && (
        <SettingsItem
          icon={CheckCheck}
          title={`Accept all ${additionCount}${hasReplacements ? ' additions' : ''}`}
          description={
            hasReplacements ? 'Changes to existing values stay here for you to decide.' : undefined
          }
          chevron={false}
          busy={isAccepting}
          onPress={acceptSuggestions}
        />
      )}
      {generateItem}
    </SettingsGroup>
  );
}
