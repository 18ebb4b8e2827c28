import type { AiItem, RecapContent } from '@cuemark/domain';
import { compactSections, type Findings, sortByTime } from './findings';
import { formatList, formatSentence } from './text/formatting';

export const MINOR_DECISIONS_HEADING = 'Details agreed';

const SINGLE_TOPIC_POINT_COUNT = 3;

function countOutcomes({ title, decisions, todos, openIssues }: Findings): string {
  const counts = Object.entries({ decision: decisions, 'to-do': todos, 'open point': openIssues })
    .filter(([, items]) => items.length > 0)
    .map(([noun, { length }]) => `${length} ${noun}${length === 1 ? '' : 's'}`);
  return formatSentence(
    [title, formatList(counts)].filter(Boolean).join(title?.includes(':') ? ', with ' : ': '),
  );
}

/** The course of the conversation for someone who was absent. It repeats none of `summaryItems`. */
export function buildRecap(findings: Findings, summaryItems: AiItem[]): RecapContent {
  const {
    headline,
    chapters,
    decisions,
    todos,
    openIssues,
    answers = [],
    narrative = [],
    minorDecisions = [],
  } = findings;
  const reportedItems = [...summaryItems, ...decisions, ...todos, ...openIssues, ...answers];
  const isNew = ({ text }: AiItem) => !reportedItems.some((item) => item.text.includes(text));
  const keyPoints = chapters.flatMap((chapter) =>
    sortByTime(
      chapter.keyPoints.filter(isNew).slice(0, chapters.length === 1 ? SINGLE_TOPIC_POINT_COUNT : 1),
    ),
  );
  return {
    headline: headline || countOutcomes(findings),
    sections: compactSections([
      { heading: 'How it went', items: narrative.length > 0 ? narrative : keyPoints },
      { heading: MINOR_DECISIONS_HEADING, items: minorDecisions },
      { heading: 'Asked and answered', items: answers },
      { heading: 'Still open', items: openIssues },
    ]),
  };
}
