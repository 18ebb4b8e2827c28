import type { FieldScope } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Import from 'lucide-react-native/icons/import';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import pluralize from 'pluralize';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { shareCsv } from '../../recordFiles/exportCsv';
import { useIsDownloading } from '../../hooks/useIsDownloading';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { capitalize } from '../../utils/capitalize';
import { ActionSheet } from '../ActionSheet';
import { DownloadGuard } from '../DownloadGuard';
import { EmptyState } from '../EmptyState';
import { FloatingButton } from '../FloatingButton';
import { Screen } from '../Screen';
import type { Action, IconComponent } from '../types';
import { useAsyncAction } from '../useAsyncAction';
import { useWorkspaceOptions } from '../useWorkspaceOptions';
import { WorkspaceHeader } from '../WorkspaceHeader';

interface RecordListScreenProps extends PropsWithChildren {
  scope: FieldScope;
  /** Singular and in lower case. */
  noun: string;
  icon: IconComponent;
  recordCount: number;
  emptyMessage: string;
  onAdd: () => void;
  /** Header buttons before the menu. */
  actions?: readonly Required<Action>[];
  /** Shown below the header, also in the empty state. */
  topContent?: ReactNode;
  /** Whether the empty state replaces `children`. */
  isEmpty?: boolean;
}

/** The frame of the Clients and Products tabs: header, CSV actions, add button and empty state. */
export function RecordListScreen({
  scope,
  noun,
  icon,
  recordCount,
  emptyMessage,
  onAdd,
  actions = [],
  topContent,
  children,
  ...props
}: RecordListScreenProps) {
  const isEmpty = props.isEmpty ?? recordCount === 0;
  const services = useServices();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isDownloading = useIsDownloading(scope === 'client' ? 'clients' : 'products');
  const [, organizationOption] = useWorkspaceOptions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const title = capitalize(pluralize(noun));
  const poolOrgId = scope === 'client' ? workspace.orgId : null;
  const isPoolExported = poolOrgId !== null && workspace.role === 'admin';
  const [exportRecords] = useAsyncAction(async () => {
    const pooledClients = isPoolExported ? await services.organizationApi.readWholePool(poolOrgId) : [];
    await shareCsv(services, workspace, scope, title, pooledClients);
  });
  const poolDescription = isPoolExported
    ? 'Assigned clients and the pool'
    : 'Assigned clients, without the pool';
  const addAction = { label: `Add ${noun}`, icon: Plus, onPress: onAdd };
  const importAction = {
    label: `Import ${title.toLowerCase()}`,
    icon: Import,
    onPress: () => navigation.navigate('CsvImport', { scope }),
  };
  // On a new device a member starts in the private workspace, which is usually empty.
  const emptyStateProps =
    organizationOption && workspace.orgId === null
      ? {
          message: `This is your personal list. Your team's ${pluralize(noun)} are in ${organizationOption.label}.`,
          secondaryAction: {
            label: `Show team ${pluralize(noun)}`,
            icon: organizationOption.icon,
            onPress: organizationOption.onPress,
          },
        }
      : { message: emptyMessage, secondaryAction: importAction };

  return (
    <Screen
      header={
        <WorkspaceHeader
          noun={noun}
          recordCount={recordCount}
          actions={[
            ...actions,
            { icon: EllipsisVertical, label: 'More actions', onPress: () => setIsMenuVisible(true) },
          ]}
        />
      }
      floating={(!isEmpty || isDownloading) && <FloatingButton {...addAction} />}
    >
      {topContent}
      <DownloadGuard isDownloading={isDownloading} noun={noun} recordCount={recordCount}>
        {isEmpty ? (
          <EmptyState
            icon={icon}
            title={`No ${pluralize(noun)} yet`}
            action={addAction}
            {...emptyStateProps}
          />
        ) : (
          children
        )}
      </DownloadGuard>
      <ActionSheet
        visible={isMenuVisible}
        title={title}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          importAction,
          {
            label: 'Export as CSV',
            description: poolOrgId ? poolDescription : undefined,
            icon: Share,
            disabled: recordCount === 0 && !isPoolExported,
            onPress: exportRecords,
          },
          {
            label: 'Template and fields',
            icon: LayoutTemplate,
            onPress: () => navigation.navigate('Templates'),
          },
        ]}
      />
    </Screen>
  );
}
