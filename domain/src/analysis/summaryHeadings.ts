import type { Scenario } from '../notes';

export const KEY_POINTS_HEADING = 'Key points';
export const DECISIONS_HEADING = 'Decisions';

export function getTodoHeading(scenario: Scenario): string {
  return scenario === 'lecture' ? 'Assignments' : 'Next steps';
}

/** The sections of a visit's summary that hold what the client asked for. */
export const REQUIREMENT_HEADINGS = ['Needs', 'Budget and timing'] as const;
