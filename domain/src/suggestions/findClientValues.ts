// Not re-exported by the package index, so that only its importers load the rules and the date parser.
import type { ClientValue } from '../clients';
import type { FieldSpec } from '../fields';
import { createBudgetSlot } from './budgetSlot';
import { type DialogueSegment, isConsultation, readDialogue } from './dialogue';
import { createAreaSlot, createFieldSlots } from './fieldSlots';
import { createFollowUpSlot } from './followUpSlot';
import { NEEDS_SLOT } from './needsSlot';
import { selectValues } from './selectValues';
import { trackSlot } from './trackSlot';

const EXPLICIT_BUDGET_PATTERN = /\b(?:(?:our|my) budget is|your budget|(?:i|we) can (?:only )?afford)\b/;

export interface Conversation {
  /** The corrected transcript. */
  segments: readonly DialogueSegment[];
  recordedAt: number;
  timeZone: string;
  fields: readonly FieldSpec[];
  /** Null when the template has no areas. */
  knownAreas: readonly string[] | null;
  /** The prices of the workspace's products, which tell whether "four fifty" means thousands. */
  productPrices: readonly number[];
}

/** What an English conversation settles about a client. `yieldIfDue` lets a caller keep its screen responsive. */
export async function findClientValues(
  conversation: Conversation,
  yieldIfDue = () => Promise.resolve(),
): Promise<ClientValue[]> {
  const { segments, fields, knownAreas, productPrices } = conversation;
  const utterances = await readDialogue(segments, yieldIfDue);
  // Round figures of 10,000 or more, which excludes years and most codes.
  const spokenPrices = utterances.flatMap(({ text }) => text.match(/\b[1-9]\d{2,12}00\b/g) ?? []).map(Number);
  const clientUtterances = isConsultation(utterances)
    ? utterances
    : utterances.filter(({ text }) => EXPLICIT_BUDGET_PATTERN.test(text));
  const settledValues = trackSlot(utterances, createFollowUpSlot(conversation));
  for (const slot of [
    createBudgetSlot([...spokenPrices, ...productPrices]),
    ...(knownAreas ? [createAreaSlot(clientUtterances, knownAreas)] : []),
    NEEDS_SLOT,
    ...fields.flatMap(createFieldSlots),
  ]) {
    await yieldIfDue();
    for (const settledValue of trackSlot(clientUtterances, slot)) settledValues.push(settledValue);
  }
  return selectValues(settledValues, fields);
}
