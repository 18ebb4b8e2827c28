import { getNoteTitle } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { PagedGroup, QueryStatusItem, SettingsItem } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import type { PipelineClients } from '../../hooks/usePipelineClients';
import type { MemberWorkload } from '../../organizations';
import { describeTeamFollowUp, getRecordingsSince } from '../../reports';
import { formatDate, formatDuration } from '../../utils/format';
import { truncateText } from '../../utils/truncateText';

const INITIAL_ITEM_COUNT = 5;
const MAX_SUMMARY_LENGTH = 160;

const appendCount = (title: string, count: number) => (count > 0 ? `${title} · ${count}` : title);

/** A member's follow-ups and shared recordings, newest first. */
export function WeekActivity({
  workload,
  pipeline,
}: {
  workload: MemberWorkload;
  pipeline: PipelineClients;
}) {
  const { orgId, userId } = workload.member;
  const { weekStartAt } = pipeline.figureContext;
  const navigation = useNavigation();
  const clientTable = useDatabaseReader().getTable('clients');
  const query = useOrganizationQuery(['teamFollowUps', orgId, userId, weekStartAt], (api) =>
    api.listTeamFollowUps(orgId, userId, weekStartAt),
  );
  const followUps = [...(query.data ?? [])].reverse();
  const recordings = getRecordingsSince(workload, weekStartAt);
  return (
    <>
      <PagedGroup
        title={appendCount('Follow-ups', followUps.length)}
        items={followUps}
        initialCount={INITIAL_ITEM_COUNT}
        renderItem={(followUp) => {
          const { id, clientId, clientName, summary } = followUp;
          const details = describeTeamFollowUp(followUp, pipeline.workspace.timeZone);
          return (
            <SettingsItem
              key={id}
              title={clientName}
              description={`${details}\n${truncateText(summary, MAX_SUMMARY_LENGTH)}`.trim()}
              onPress={clientTable.get(clientId) && (() => navigation.navigate('ClientDetail', { clientId }))}
            />
          );
        }}
      >
        {!query.data && <QueryStatusItem query={query} />}
        {query.data?.length === 0 && <SettingsItem title="None logged this week" />}
      </PagedGroup>
      <PagedGroup
        title={appendCount('Shared recordings', recordings.length)}
        footnote="Private notes never show here."
        items={recordings}
        initialCount={INITIAL_ITEM_COUNT}
        renderItem={(note) => (
          <SettingsItem
            key={note.id}
            title={getNoteTitle(note)}
            description={`${formatDate(note.createdAt)} · ${formatDuration(note.durationMs)}`}
            onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
          />
        )}
      >
        {recordings.length === 0 && <SettingsItem title="None shared this week" />}
      </PagedGroup>
    </>
  );
}
