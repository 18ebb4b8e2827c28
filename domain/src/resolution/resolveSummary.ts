import { DECISIONS_HEADING, getTodoHeading, type SummaryContent } from '../analysis';
import type { Scenario } from '../notes';
import { applyEdits, type EditContext } from './applyEdits';
import { findRevision, resolveCopy } from './copies';
import type { ResolvedItem, ResolvedNote, ResolvedSection, Revision } from './resolvedNote';

interface Outcomes {
  scenario: Scenario;
  /** Of the decisions and to-dos. */
  revisions: readonly Revision[];
  addedDecisions: readonly ResolvedItem[];
  addedTodos: readonly ResolvedItem[];
}

function insertLine(sections: ResolvedSection[], heading: string, line: ResolvedItem): void {
  const items = sections.find((section) => section.heading === heading)?.items;
  const nextIndex = items?.findIndex(({ startMs }) => startMs > line.startMs) ?? -1;
  if (items) items.splice(nextIndex < 0 ? items.length : nextIndex, 0, line);
  else sections.push({ heading, items: [line] });
}

/** The summary's decisions and to-dos are copies, which follow their originals. Its other lines have edits. */
export function resolveSummary(
  content: Pick<SummaryContent, 'overview' | 'sections' | 'translationByHeading'>,
  outcomes: Outcomes,
  context: EditContext,
): { summary: ResolvedNote['summary']; revisions: Revision[] } {
  const { changes, edits } = context;
  const ownLines = content.sections.flatMap(({ heading, items }) =>
    items.filter((item) => !findRevision(item, outcomes.revisions)).map((item) => ({ ...item, heading })),
  );
  const { revisions, addedLines } = applyEdits('summary', ownLines, context);
  const allRevisions = [...outcomes.revisions, ...revisions];
  const sections: ResolvedSection[] = content.sections.map(({ heading, items }) => ({
    heading,
    items: items.flatMap((item) => resolveCopy(item, allRevisions, changes)),
  }));
  const addLine = (heading: string, line: ResolvedItem) =>
    insertLine(sections, content.translationByHeading?.[heading] ?? heading, line);
  for (const line of addedLines) addLine(line.target.heading, { ...line, speaker: undefined });
  for (const line of outcomes.addedDecisions) addLine(DECISIONS_HEADING, line);
  for (const line of outcomes.addedTodos) addLine(getTodoHeading(outcomes.scenario), line);

  const overviewEdit = edits.find(({ kind }) => kind === 'overview');
  const editedOverview = overviewEdit?.isDeleted ? '' : overviewEdit?.text;
  return {
    summary: {
      overview: editedOverview ?? changes.resolveText(content.overview),
      overviewTarget: {
        kind: 'overview',
        id: overviewEdit?.id,
        originalText: content.overview,
        startMs: 0,
        heading: '',
      },
      sections: sections.filter(({ items }) => items.length > 0),
    },
    revisions,
  };
}
