import type { StubResponse } from './languageModelServer';

export const CLAIM_LISTS = ['decisions', 'todos', 'questions', 'points', 'views'];

function mapClaims(
  reply: object,
  changeClaim: (claim: any, index: number) => object | object[],
): StubResponse {
  const lists = CLAIM_LISTS.map((name) => [name, (reply[name] ?? []).flatMap(changeClaim)]);
  return { content: { ...reply, ...Object.fromEntries(lists) } };
}

/** Lower case, no punctuation, and the middle word (in Chinese, character) dropped or replaced. */
function distortQuote(quote: string, index: number): string {
  const separator = quote.includes(' ') ? ' ' : '';
  const words = quote.toLowerCase().replace(/\p{P}/gu, '').split(separator);
  if (words.length > 3) words.splice(words.length >> 1, 1, ...(index % 2 && separator ? ['the'] : []));
  return words.join(separator);
}

/** The faults of small models, each applied to every item of a valid first-pass reply. */
export const DISTORTIONS: Record<string, (reply: object) => StubResponse> = {
  'wrong line numbers': (reply) =>
    mapClaims(reply, (claim, index) => ({
      ...claim,
      lines: claim.lines.map((number) => number + [1, 7, 500][index % 3]),
    })),
  'inexact quotations': (reply) =>
    mapClaims(reply, (claim, index) => ({ ...claim, quote: distortQuote(claim.quote, index) })),
  'JSON cut off at 80%': (reply) => {
    const json = JSON.stringify(reply);
    return { content: json.slice(0, 0.8 * json.length), finishReason: 'length' };
  },
  'each item repeated 5 times': (reply) => mapClaims(reply, (claim) => Array(5).fill(claim)),
};
