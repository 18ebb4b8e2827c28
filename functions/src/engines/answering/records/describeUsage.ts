import type { AssistantScope } from '@cuemark/domain';
import type { Findings } from '../answer';
import type { Knowledge } from '../knowledge';

const THANKS_PATTERN = /^(?:(?:ok(?:ay)?|great|perfect|thanks|thank you)\W*)+$/i;
const HELP_PATTERN = /^(?:hello|hi|hey|help|what can (?:you do|i ask(?: you)?)|how does this work)\W*$/i;
const USAGE_BY_SCOPE: Record<AssistantScope, string> = {
  notes: 'Ask what someone said, what was decided or what is left to do. I can also summarise a note.',
  clients: 'Ask who is overdue or at risk, what a client wants or what fits them.',
  products: 'Search by price, area or feature, or ask what a document says.',
  organization: 'Ask about shared notes, products and the clients you work with.',
};

/** A greeting, thanks or a request for help, which no record answers. */
export function describeUsage({ scope }: Knowledge, question: string): Findings | null {
  if (THANKS_PATTERN.test(question)) return { heading: "You're welcome.", lines: [] };
  return HELP_PATTERN.test(question) ? { heading: USAGE_BY_SCOPE[scope], lines: [] } : null;
}
