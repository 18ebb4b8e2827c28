import { type Client, isFunctionWord, memoizeByRecord, MONTH_SOURCE, splitWords } from '@cuemark/domain';
import { createIncrementalGrouping } from '../utils/incrementalLists';

/** A capital that does not start a sentence marks a name: "Thanks, Mark", but not "Mark the date". So does a comma. */
const PROPER_NOUN_PATTERN = /(?<=[\p{L},] )\p{Lu}[\p{L}'’]+(?![\p{L}'’]| \p{Lu}\p{L})|\p{Lu}\p{L}+(?=,)/gu;
const MONTH_PATTERN = new RegExp(`^${MONTH_SOURCE}$`);

export const getNameWords = memoizeByRecord(({ name }: Client) => splitWords(name));
export const groupByFirstName = createIncrementalGrouping((client: Client) =>
  getNameWords(client).slice(0, 1),
);
const splitBaseWords = (text: string) => splitWords(text.replace(/['’]s\b/g, ''));

/** The one client whom `text` names in full or, failing that, by first name. Undefined when several fit. */
export function findNamedClient(text: string, clients: readonly Client[]): Client | undefined {
  const words = splitBaseWords(text);
  const clientsByFirstName = groupByFirstName(clients);
  const joinedWords = ` ${words.join(' ')} `;
  const candidates = [...new Set(words)].flatMap((word) => clientsByFirstName.get(word) ?? []);
  let namedClients = candidates.filter(
    (client) =>
      getNameWords(client).length > 1 && joinedWords.includes(` ${getNameWords(client).join(' ')} `),
  );
  if (namedClients.length === 0) {
    const properNouns = new Set(
      splitBaseWords(text.match(PROPER_NOUN_PATTERN)?.join(' ') ?? '').filter(
        (word) => !isFunctionWord(word) && !MONTH_PATTERN.test(word),
      ),
    );
    namedClients = candidates.filter((client) => properNouns.has(getNameWords(client)[0] ?? ''));
  }
  return namedClients.length === 1 ? namedClients[0] : undefined;
}
