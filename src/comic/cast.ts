import { deriveId } from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition } from '../storage';

/** The characters that the user chose on this device. */
export const CHARACTER_CHOICES: LocalTableDefinition<{ id: string; characterIndex: number }> = {
  name: 'characterChoices',
};

export interface CastMember {
  noteId: string;
  name: string;
  /** Order of first appearance, which a rename does not change. */
  speakerIndex: number;
}

export function getCharacterChoiceId({ noteId, speakerIndex }: CastMember): string {
  return deriveId(noteId, 'character', speakerIndex);
}

export function chooseCharacter(
  database: LocalDatabase,
  member: CastMember,
  characterIndex: number,
): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.setLocal(CHARACTER_CHOICES, { id: getCharacterChoiceId(member), characterIndex }),
  );
}

/** Splits `panels` into rows: one wide opening panel, then pairs, then a wide closing panel if one remains. */
export function splitPanelsIntoRows<Panel>(panels: readonly Panel[], columnCount: 1 | 2): Panel[][] {
  const rows = [panels.slice(0, 1)];
  for (let index = 1; index < panels.length; index += columnCount)
    rows.push(panels.slice(index, index + columnCount));
  return rows;
}
