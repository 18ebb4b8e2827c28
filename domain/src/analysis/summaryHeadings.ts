import type { Scenario } from '../notes';

export const KEY_POINTS_HEADING = 'Key points';
export const DECISIONS_HEADING = 'Decisions';

export function getTodoHeading(scenario: Scenario): string {
  return scenario === 'lecture' ? 'Assignments' : 'Next steps';
}
