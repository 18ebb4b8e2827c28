import { GRAMMAR } from './grammar';
import type { Token } from './tokens';
import { getWordClasses } from './wordClasses';

type RuleName = keyof typeof GRAMMAR;

interface GrammarSymbol {
  id: number;
  /** Empty for a terminal. */
  alternatives: { symbol: GrammarSymbol; quantifier: string }[][];
  requiredClasses: string[];
  excludedClasses: string[];
}

const symbols = new Map<string, GrammarSymbol>();

function compileSymbol(name: string): GrammarSymbol {
  const compiledSymbol = symbols.get(name);
  if (compiledSymbol) return compiledSymbol;
  const classes = name.split('&');
  const symbol: GrammarSymbol = {
    id: symbols.size,
    alternatives: [],
    requiredClasses: classes.filter((wordClass) => !wordClass.startsWith('!')),
    excludedClasses: classes.flatMap((wordClass) => (wordClass.startsWith('!') ? wordClass.slice(1) : [])),
  };
  symbols.set(name, symbol);
  if (name in GRAMMAR)
    symbol.alternatives = GRAMMAR[name as RuleName].split('|').map((alternative) =>
      [...alternative.matchAll(/([^\s?*=]+)([?*=]?)/g)].map(([, elementName = '', quantifier = '']) => ({
        symbol: compileSymbol(elementName),
        quantifier,
      })),
    );
  return symbol;
}

/** One terminal for each word, hyphenated compound and clause-internal punctuation mark. */
function buildTerminals(tokens: Token[]) {
  const terminals: Set<string>[] = [];
  const terminalIndexes = tokens.map((token, index) => {
    const classes = getWordClasses(token);
    if (tokens[index - 1]?.separator === '-')
      terminals.splice(-1, 1, new Set([...classes, 'Noun', 'Adjective']));
    else terminals.push(new Set(classes));
    const terminalIndex = terminals.length - 1;
    if (/[,;:–—]| -/.test(token.separator))
      terminals.push(new Set(token.separator.includes(',') ? ',' : ':'));
    return terminalIndex;
  });
  return { terminals, terminalIndexes };
}

/** Whether the tokens from `startIndex` to `endIndex` (exclusive) form the constituent `ruleName`. */
export type Parser = (ruleName: RuleName, startIndex?: number, endIndex?: number) => boolean;

/** A memoised top-down recogniser, so all spans of `tokens` share one chart. No rule may be left-recursive. */
export function createParser(tokens: Token[]): Parser {
  const { terminals, terminalIndexes } = buildTerminals(tokens);
  const chart = new Map<number, number[]>();

  function addEnds(ends: number[], symbol: GrammarSymbol, start: number): void {
    for (const end of findEnds(symbol, start)) if (!ends.includes(end)) ends.push(end);
  }

  function matchSequence(elements: GrammarSymbol['alternatives'][number], start: number): number[] {
    let starts = [start];
    for (const { symbol, quantifier } of elements) {
      if (quantifier === '=') {
        starts = starts.filter((position) => findEnds(symbol, position).length > 0);
        continue;
      }
      const ends = quantifier ? [...starts] : [];
      // For `*`, the loop also visits the ends that it appends.
      for (const position of quantifier === '*' ? ends : starts) addEnds(ends, symbol, position);
      if (ends.length === 0) return ends;
      starts = ends;
    }
    return starts;
  }

  function findEnds(symbol: GrammarSymbol, start: number): number[] {
    const terminal = terminals[start];
    if (!terminal) return [];
    if (symbol.alternatives.length === 0) {
      for (const name of symbol.requiredClasses) if (!terminal.has(name)) return [];
      return symbol.excludedClasses.some((name) => terminal.has(name)) ? [] : [start + 1];
    }
    const key = symbol.id * terminals.length + start;
    let ends = chart.get(key);
    if (!ends) {
      ends = [];
      for (const elements of symbol.alternatives)
        for (const end of matchSequence(elements, start)) if (!ends.includes(end)) ends.push(end);
      chart.set(key, ends);
    }
    return ends;
  }

  return (ruleName, startIndex = 0, endIndex = tokens.length) => {
    const [first, last] = [terminalIndexes[startIndex], terminalIndexes[endIndex - 1]];
    return (
      first !== undefined && last !== undefined && findEnds(compileSymbol(ruleName), first).includes(last + 1)
    );
  };
}
