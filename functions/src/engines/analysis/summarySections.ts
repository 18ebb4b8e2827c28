import { KEY_POINTS_HEADING, REQUIREMENT_HEADINGS, type Scenario } from '@cuemark/domain';

export const MARKERS_HEADING = 'Moments you marked';

/** The summary's sections for each scenario, in display order. Decisions and to-dos follow them. */
export const SECTION_HEADINGS = {
  meeting: [KEY_POINTS_HEADING, 'Concerns'],
  lecture: ['Key concepts', KEY_POINTS_HEADING, 'Examples', 'For the exam'],
  visit: [...REQUIREMENT_HEADINGS, 'Concerns', KEY_POINTS_HEADING],
  memo: [KEY_POINTS_HEADING],
  imported: [KEY_POINTS_HEADING, 'Concerns'],
} as const satisfies Record<Scenario, string[]>;

export type SectionHeading = (typeof SECTION_HEADINGS)[Scenario][number];
