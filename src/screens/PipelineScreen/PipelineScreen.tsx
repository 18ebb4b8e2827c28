import type { Client } from '@cuemark/domain';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useMemo, useState } from 'react';
import { getFigureRow, tallyDeals } from '../../clients';
import {
  DealSheet,
  DownloadGuard,
  type DrillDown,
  DrillDownSheet,
  EmptyState,
  FigureScrollView,
  Header,
  PipelineFigures,
  Screen,
  ScrollableTabs,
} from '../../components';
import { useIsDownloading } from '../../hooks/useIsDownloading';
import { usePipelineClients } from '../../hooks/usePipelineClients';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { StageDeals } from './StageDeals';

const OVERVIEW_TAB = { value: 'overview', label: 'Overview' };

export function PipelineScreen({ navigation }: ScreenProps<'Pipeline'>) {
  const workspace = useWorkspace();
  const pipeline = usePipelineClients(workspace);
  const { clients, figureContext } = pipeline;
  const isDownloading = useIsDownloading('clients');
  const tally = useMemo(() => tallyDeals(clients, figureContext), [clients, figureContext]);
  const [tab, setTab] = useState(OVERVIEW_TAB.value);
  const [drillDown, setDrillDown] = useState<DrillDown | null>(null);
  const [editedClient, setEditedClient] = useState<Client | null>(null);
  const stageRows = workspace.stages.map(({ id, name }) => getFigureRow(tally, `stage:${id}`, name));
  const selectedRow = stageRows.find(({ key }) => key === tab);

  function openFigure(selection: DrillDown) {
    const stageRow = stageRows.find(({ key }) => key === selection.figureKey);
    if (stageRow) setTab(stageRow.key);
    else setDrillDown(selection);
  }

  return (
    <Screen
      header={
        <Header
          title="Pipeline"
          caption={workspace.name}
          onBack={() => navigation.goBack()}
          actions={[
            {
              icon: SlidersHorizontal,
              label: 'Stages',
              onPress: () => navigation.navigate('PipelineStages'),
            },
          ]}
        />
      }
    >
      <DownloadGuard isDownloading={isDownloading} noun="client" recordCount={clients.length}>
        {clients.length === 0 ? (
          <EmptyState
            icon={SquareKanban}
            title="No deals yet"
            message="Add a client with a deal value, and follow it from the first contact to the close."
            action={{ label: 'Add client', icon: Plus, onPress: () => navigation.navigate('ClientForm') }}
          />
        ) : (
          <>
            <ScrollableTabs
              tabs={[
                OVERVIEW_TAB,
                ...stageRows.map(({ key, label, count }) => ({ value: key, label, count })),
              ]}
              value={selectedRow?.key ?? OVERVIEW_TAB.value}
              onChange={setTab}
            />
            {selectedRow ? (
              <StageDeals key={tab} figure={selectedRow} pipeline={pipeline} onEdit={setEditedClient} />
            ) : (
              <FigureScrollView>
                <PipelineFigures tally={tally} workspace={workspace} onOpen={openFigure} />
              </FigureScrollView>
            )}
          </>
        )}
      </DownloadGuard>
      <DrillDownSheet drillDown={drillDown} pipeline={pipeline} onClose={() => setDrillDown(null)} />
      <DealSheet client={editedClient} workspace={workspace} onClose={() => setEditedClient(null)} />
    </Screen>
  );
}
