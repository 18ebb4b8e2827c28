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

const SYNONYM_GROUPS =
  `budget afford spend, price cost fee charge expensive cheap, deadline due, buy purchase,
  hire recruit, begin start, end expire finish, concern worry afraid objection, problem issue trouble fault bug,
  child kid, flat apartment, house home, garden yard, parking garage, bedroom bed, phone telephone, screen display,
  salary wage income, delay late postpone, deliver arrive ship, fix repair, capacity hold, venue location, pet dog cat,
  discount reduction, warranty guarantee, compute calculate, decide decision agree choose, exam test, loan mortgage,
  allow permit, contract agreement, want need prefer, revenue sales turnover, complaint complain, grade mark score,
  book textbook, class lesson seminar, supplier vendor provider, goal aim objective purpose, introduction introduce,
  requirement spec specification, advantage benefit upside, disadvantage drawback downside`
    .split(',')
    .map(splitStems);

export function getSynonyms(stem: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(stem))?.filter((other) => other !== stem) ?? [];
}
