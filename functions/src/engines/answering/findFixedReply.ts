import type { AssistantScope } from '@cuemark/domain';
import type { Knowledge } from './knowledge';

const THANKS_PATTERN = /^(?:(?:ok(?:ay)?|great|perfect|thanks|thank you)\W*)+$/i;
const HELP_PATTERN = /^(?:hello|hi|hey|help|what can (?:you do|i ask(?: you)?)|how does this work)\W*$/i;
const POOL_PATTERN = /^(?:how many|who|which).* in the (?:public |client )?pool\W*$/i;
const USAGE_BY_SCOPE: Record<AssistantScope, string> = {
  notes: 'Ask what someone said, what was decided or what is left to do. I can also summarise a note.',
  clients: 'Ask who is overdue or at risk, what a client wants or what fits them.',
  products: 'Search by price, area or feature, or ask what a document says.',
  organization: 'Ask about shared notes, products and the clients you work with.',
};

/** The reply to a greeting, to thanks or to a question about the pool, whose clients are not searched. */
export function findFixedReply(
  { scope, orgId, focus, pooledClientCount }: Knowledge,
  question: string,
): string | null {
  if (THANKS_PATTERN.test(question)) return "You're welcome.";
  if (orgId && !focus && POOL_PATTERN.test(question))
    return `The whole pool has ${pooledClientCount} ${pooledClientCount === 1 ? 'client' : 'clients'}. Open Pool on the Clients tab to search it.`;
  return HELP_PATTERN.test(question) ? USAGE_BY_SCOPE[scope] : null;
}
