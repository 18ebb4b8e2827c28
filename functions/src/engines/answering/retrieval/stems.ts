import { splitStems } from '@cuemark/domain';
import { CONVERSATION_WORDS } from '../../analysis/text/lexicon';

/** Words that frame a question and are not expected in its answer. */
export const FRAMING_STEMS: ReadonlySet<string> = new Set(
  splitStems(`according advise ask comment conversation describe desire detail discuss discussion explain feel find
  group happen hello hey hi thanks information know meeting member mention mr mrs ms dr note opinion overview participant point presentation propose
  recap recommend recording regarding remind said say speak suggest summarise summary talk team tell think thought
  told`),
);

/** Words that improve a match but that an answer can do without. */
export const OPTIONAL_STEMS: ReadonlySet<string> = new Set(
  splitStems(`${[...CONVERSATION_WORDS].join(' ')} activity amount approach cause client current customer
  date define definition document exercise expect latest list max maximum method minimum number old option pick plan policy prefer process
  project rate recent remain situation status step true`),
);
