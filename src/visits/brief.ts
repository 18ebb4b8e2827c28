import {
  AVAILABILITY_LABELS,
  type Client,
  FOLLOW_UP_KIND_LABELS,
  getMatchTier,
  getProductState,
  type Match,
  type Note,
  type Product,
  PRODUCT_STATE_LABELS,
  SCENARIO_LABELS,
  type SuggestionDecision,
} from '@cuemark/domain';
import type { DatabaseReader } from '../storage';
import { isReflectedInClient } from '../suggestions';
import { listPromises, type Promises } from './promises';
import { type Feedback, listFeedback, type Visit } from './readVisit';

interface Contact {
  label: string;
  at: number;
  isVisit: boolean;
  summary: string;
}

export interface Brief {
  lastContact: Contact | undefined;
  promises: Promises;
  feedback: Feedback[];
  /** Values that were accepted from a recording since the last visit began, and that still stand. */
  changedValues: SuggestionDecision[];
  /** What has happened to the products in the client's history since the last visit. */
  productChanges: { product: Product; label: string }[];
  /** Usable matches that were added since the last visit, and that the client has not been sent. */
  newMatches: Match[];
}

interface BriefSources {
  client: Client;
  /** The linked notes, newest first. */
  notes: readonly Note[];
  visits: readonly Visit[];
  matches: readonly Match[];
}

const SCHEDULING_FIELD_KEYS = ['followUp', 'nextFollowUpAt'];

/** Newest first. A memo and an unanswered attempt are not contacts. */
function listContacts(database: DatabaseReader, { client, notes }: BriefSources): Contact[] {
  const followUps = database.getTable('followUps').findBy('clientId', client.id);
  return [
    ...followUps
      .filter(({ outcome }) => outcome === 'replied')
      .map(({ kind, at, summary }) => ({
        label: kind === 'other' ? 'Follow-up' : FOLLOW_UP_KIND_LABELS[kind],
        at,
        summary,
        isVisit: kind === 'visit',
      })),
    ...notes
      .filter(({ scenario, durationMs }) => scenario !== 'memo' && (scenario === 'visit' || durationMs > 0))
      .map(({ scenario, createdAt }) => ({
        label: SCENARIO_LABELS[scenario],
        at: createdAt,
        summary: '',
        isVisit: true,
      })),
  ].sort((left, right) => right.at - left.at);
}

function listProductChanges(
  database: DatabaseReader,
  client: Client,
  sinceTime: number,
): Brief['productChanges'] {
  return Object.entries(client.productStates).flatMap(([productId, { state, at }]) => {
    const product = database.getTable('products').get(productId);
    if (!product) return [];
    if (product.availability !== 'available' && state !== 'rejected' && product.updatedAt > sinceTime)
      return { product, label: AVAILABILITY_LABELS[product.availability] };
    return at > sinceTime && (state === 'offered' || state === 'rejected')
      ? { product, label: PRODUCT_STATE_LABELS[state] }
      : [];
  });
}

/** Before the first visit, changes count from the client's creation. */
export function createBrief(database: DatabaseReader, sources: BriefSources): Brief {
  const { client, notes, visits, matches } = sources;
  const contacts = listContacts(database, sources);
  const sinceTime = contacts.find(({ isVisit }) => isVisit)?.at ?? client.createdAt;
  const decisions = database.getTable('suggestionDecisions').findBy('clientId', client.id);
  return {
    lastContact: contacts[0],
    promises: listPromises(database, client, notes, visits),
    feedback: listFeedback(visits),
    changedValues: decisions.filter(
      (decision) =>
        decision.decision === 'accepted' &&
        decision.createdAt >= sinceTime &&
        !SCHEDULING_FIELD_KEYS.includes(decision.fieldKey) &&
        isReflectedInClient(client, decision),
    ),
    productChanges: listProductChanges(database, client, sinceTime),
    newMatches: matches.filter(
      (match) =>
        match.product.createdAt > sinceTime &&
        !getProductState(client, match.product.id) &&
        getMatchTier(match) === 'usable',
    ),
  };
}
