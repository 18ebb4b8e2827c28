import {
  type Client,
  deduplicateEmails,
  deduplicateNames,
  deduplicatePhones,
  getClientEmails,
  getClientPhones,
  getCollectionDefinition,
  getEditedFields,
  isBudgetOrdered,
  MAX_OTHER_CONTACT_COUNT,
  MAX_PREFERRED_AREA_COUNT,
  type MergeConflict,
  pickFields,
  PRODUCT_STATE_LABELS,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import type { DatabaseReader } from '../storage';
import { getPresentation } from '../sync';
import type { Workspace } from '../workspaces';

export interface MergePlan {
  /** The kept client with the merged values, and its unchanged `updatedAt`. */
  client: Client;
  duplicate: Client;
  /** The values that no field has room for, as they are appended to `notes`. */
  displacedLines: string[];
}

/** Receives a value that the merged client cannot hold. */
type DisplaceValue = (value: MergeConflict) => void;

function joinTexts(...texts: string[]): string {
  return [...new Set(texts.map((text) => text.trim()))].filter(Boolean).join('\n\n');
}

function mergeLists(clients: Client[], displaceValue: DisplaceValue) {
  function limitList(field: keyof Client, values: string[], maxCount: number): string[] {
    if (values.length > maxCount)
      displaceValue({ kind: 'fields', local: { [field]: values.slice(maxCount) } });
    return values.slice(0, maxCount);
  }
  const [phone = null, ...phones] = deduplicatePhones(clients.flatMap(getClientPhones));
  const [email = null, ...emails] = deduplicateEmails(clients.flatMap(getClientEmails));
  const areas = deduplicateNames(clients.flatMap(({ preferredAreas }) => preferredAreas));
  return {
    phone,
    email,
    otherPhones: limitList('otherPhones', phones, MAX_OTHER_CONTACT_COUNT),
    otherEmails: limitList('otherEmails', emails, MAX_OTHER_CONTACT_COUNT),
    preferredAreas: limitList('preferredAreas', areas, MAX_PREFERRED_AREA_COUNT),
  };
}

function mergeCustomFields(kept: Client, duplicate: Client, displaceValue: DisplaceValue) {
  const values = { ...kept.customFields };
  for (const [key, value] of Object.entries(duplicate.customFields)) {
    const keptValue = values[key];
    if (Array.isArray(keptValue) && Array.isArray(value))
      values[key] = deduplicateNames([...keptValue, ...value]);
    else if (!keptValue) values[key] = value;
    else if (!dequal(keptValue, value))
      displaceValue({ kind: 'entry', field: 'customFields', key, local: value });
  }
  return values;
}

function mergeBudgets(kept: Client, { budgetMin, budgetMax }: Client, displaceValue: DisplaceValue) {
  const filled = { budgetMin: kept.budgetMin ?? budgetMin, budgetMax: kept.budgetMax ?? budgetMax };
  const budget = isBudgetOrdered(filled) ? filled : { budgetMin: kept.budgetMin, budgetMax: kept.budgetMax };
  if ((budgetMin && budgetMin !== budget.budgetMin) || (budgetMax && budgetMax !== budget.budgetMax))
    displaceValue({ kind: 'fields', local: { budgetMin, budgetMax } });
  return budget;
}

/** The earlier date stays, so that a merge postpones no contact. */
function mergeNextFollowUps(kept: Client, duplicate: Client, displaceValue: DisplaceValue) {
  const isDuplicateEarlier =
    duplicate.nextFollowUpAt !== null &&
    (!kept.nextFollowUpAt || duplicate.nextFollowUpAt < kept.nextFollowUpAt);
  const [earlier, later] = isDuplicateEarlier ? [duplicate, kept] : [kept, duplicate];
  const { nextFollowUpAt, nextFollowUpTime } = earlier;
  if (later.nextFollowUpAt === nextFollowUpAt)
    return { nextFollowUpAt, nextFollowUpTime: nextFollowUpTime ?? later.nextFollowUpTime };
  displaceValue({ kind: 'fields', local: pickFields(later, ['nextFollowUpAt', 'nextFollowUpTime']) });
  return { nextFollowUpAt, nextFollowUpTime };
}

/** The stage is the kept client's, with the reason that belongs to it. */
function mergeStages(kept: Client, duplicate: Client, displaceValue: DisplaceValue) {
  const { status, stageId } = kept;
  if (status !== duplicate.status || stageId !== duplicate.stageId)
    displaceValue({ kind: 'fields', local: { status: duplicate.status, stageId: duplicate.stageId } });
  const closeReason = kept.closeReason ?? (status === duplicate.status ? duplicate.closeReason : null);
  if (closeReason !== duplicate.closeReason)
    displaceValue({ kind: 'fields', local: { closeReason: duplicate.closeReason } });
  return { status, stageId, closeReason };
}

/** Lists and texts are joined, and blanks filled. Where both clients have a value, `kept` wins and the other goes to `notes`. */
export function planMerge(
  database: DatabaseReader,
  workspace: Workspace,
  kept: Client,
  duplicate: Client,
): MergePlan {
  const displacedLines: string[] = [];
  function displaceValue(value: MergeConflict): void {
    const { label, formatSide } = getPresentation({ database, workspace, collection: 'clients' }, value);
    const text = formatSide(value.local);
    if (text) displacedLines.push(`${label}: ${text}`);
  }

  const productStates = { ...duplicate.productStates, ...kept.productStates };
  for (const [productId, state] of Object.entries(duplicate.productStates)) {
    const keptState = kept.productStates[productId] ?? state;
    const [later, earlier] = state.at > keptState.at ? [state, keptState] : [keptState, state];
    const product = database.getTable('products').get(productId);
    productStates[productId] = later;
    if (product && earlier.state !== later.state)
      displacedLines.push(`${product.name}: ${PRODUCT_STATE_LABELS[earlier.state]}`);
  }

  const values: Partial<Client> = {
    ...mergeLists([kept, duplicate], displaceValue),
    ...mergeStages(kept, duplicate, displaceValue),
    ...mergeBudgets(kept, duplicate, displaceValue),
    ...mergeNextFollowUps(kept, duplicate, displaceValue),
    customFields: mergeCustomFields(kept, duplicate, displaceValue),
    needs: joinTexts(kept.needs, duplicate.needs),
    templateId: kept.templateId,
    productStates,
  };
  // The remaining single values, so that a new field is never dropped. One with a `merge` strategy is internal.
  const { merge = {} } = getCollectionDefinition('clients');
  for (const field of getEditedFields('clients', kept, duplicate) as (keyof Client)[]) {
    if (field in values || field in merge) continue;
    if (kept[field] === null) Object.assign(values, { [field]: duplicate[field] });
    else displaceValue({ kind: 'fields', local: { [field]: duplicate[field] } });
  }

  const appendix = displacedLines.length > 0 ? ['From the merged client:', ...displacedLines].join('\n') : '';
  const notes = joinTexts(kept.notes, duplicate.notes, appendix);
  return { client: { ...kept, ...values, notes }, duplicate, displacedLines };
}
