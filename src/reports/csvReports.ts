import {
  type Client,
  CLIENT_FIELD_LABELS,
  CLIENT_STATUS_LABELS,
  computeRisk,
  FOLLOW_UP_KIND_LABELS,
  FOLLOW_UP_OUTCOME_LABELS,
  type FollowUp,
  formatDecimalInput,
  getClientStage,
  getNoteTitle,
  isOpenClient,
  type Note,
  type RiskContext,
  type TeamFollowUp,
  toCalendarDate,
} from '@cuemark/domain';
import { getClientActivity, groupFollowUpsByClientId } from '../clients';
import { getRecordingMinutes } from '../organizations';
import { joinCsvRows } from '../recordFiles/exportCsv';
import { escapeTextCell } from '../recordFiles/textCells';
import { capitalize } from '../utils/capitalize';
import { compareNames } from '../utils/compareText';
import { mapInSlices } from '../utils/mapInSlices';
import type { ReportContext } from './weekReport';

const formatTexts = (...texts: (string | null | undefined)[]) =>
  texts.map((text) => escapeTextCell(text ?? ''));

/** By name. A won or lost client has no risk. */
export async function formatClientReport(
  { workspace: { stages, timeZone, currency }, getMemberName }: ReportContext,
  clients: readonly Client[],
  followUps: readonly FollowUp[],
  riskContext: RiskContext,
): Promise<string> {
  const labels = CLIENT_FIELD_LABELS;
  const followUpsByClientId = groupFollowUpsByClientId(followUps);
  const rows = await mapInSlices([...clients].sort(compareNames), (client) => {
    const activity = getClientActivity(client, followUpsByClientId.get(client.id) ?? []);
    const { priority, riskScore } = computeRisk({ ...client, ...activity }, riskContext);
    const assigneeName = client.inPool ? 'Pool' : getMemberName(client.ownerId);
    const isOpen = isOpenClient(client);
    return [
      ...formatTexts(client.name, client.company, assigneeName, getClientStage(client, stages).name),
      CLIENT_STATUS_LABELS[client.status],
      formatDecimalInput(client.dealValue ?? ''),
      client.expectedCloseDate ?? '',
      ...(isOpen ? [capitalize(priority), String(riskScore)] : ['', '']),
      activity.lastFollowUpAt === null ? '' : toCalendarDate(activity.lastFollowUpAt, timeZone),
      client.nextFollowUpAt ?? '',
      ...(isOpen ? ['', ''] : [client.closedOn ?? '', ...formatTexts(client.closeReason)]),
    ];
  });
  const headings = [
    labels.name,
    labels.company,
    'Assignee',
    labels.stageId,
    labels.status,
    `${labels.dealValue} (${currency})`,
    labels.expectedCloseDate,
    'Risk',
    'Risk score',
    'Last contact',
    labels.nextFollowUpAt,
    labels.closedOn,
    labels.closeReason,
  ];
  return joinCsvRows([headings, ...rows]);
}

/** Follow-ups and shared recordings, newest first. */
export async function formatActivityReport(
  { workspace, getMemberName }: ReportContext,
  followUps: readonly TeamFollowUp[],
  recordings: readonly (Note & { clientName: string | undefined })[],
): Promise<string> {
  const getTime = (item: TeamFollowUp | Note) => ('at' in item ? item.at : item.createdAt);
  const items = [...followUps, ...recordings].sort((left, right) => getTime(right) - getTime(left));
  const rows = await mapInSlices(items, (item) => [
    toCalendarDate(getTime(item), workspace.timeZone),
    ...formatTexts(getMemberName('at' in item ? item.authorId : item.ownerId), item.clientName),
    ...('at' in item
      ? [FOLLOW_UP_KIND_LABELS[item.kind], FOLLOW_UP_OUTCOME_LABELS[item.outcome], '']
      : ['Recording', '', String(getRecordingMinutes([item]))]),
    ...formatTexts('at' in item ? item.summary : getNoteTitle(item)),
  ]);
  return joinCsvRows([['Date', 'Member', 'Client', 'Activity', 'Outcome', 'Minutes', 'Summary'], ...rows]);
}
