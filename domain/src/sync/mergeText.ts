import { applyHunks, findHunks, mergeHunks, type Versions } from './hunks';
import { findLineHunks } from './lineHunks';

/** Lines that both sides rewrote. The result holds `merged`, which is both of them. */
export interface TextConflict {
  local: string;
  remote: string;
  merged: string;
}

/**
 * Each token carries the whitespace before it, so that appending to a sentence is a pure insertion. Text without
 * spaces is split into clauses.
 */
function splitTokens(lines: string[]): string[] {
  return lines.length === 0
    ? []
    : (` ${lines.join('\n')}`.match(/[\s，。；！？、]+[^\s，。；！？、]*/g) ?? []);
}

function mergeInsertedWords({ local, remote }: Versions): string[] {
  const [shorter, longer] = local.length < remote.length ? [local, remote] : [remote, local];
  if (shorter.every((token, index) => token === longer[index])) return longer;
  // An insertion that continues the line precedes one that starts a new line.
  return remote[0]?.startsWith('\n') && !local[0]?.startsWith('\n')
    ? [...local, ...remote]
    : [...remote, ...local];
}

/** Null when both sides rewrote the same words. */
function mergeWords({ base, local, remote }: Versions): string | null {
  const versions = { base: splitTokens(base), local: splitTokens(local), remote: splitTokens(remote) };
  let hasConflict = false;
  const tokens = mergeHunks(versions, findHunks, (conflict) => {
    hasConflict ||= conflict.base.length > 0;
    return mergeInsertedWords(conflict);
  });
  return hasConflict ? null : tokens.join('').replace(/^ /, '');
}

/** Lines that both sides added occur once. A blank line alone does not interleave two insertions. */
function mergeInsertedLines({ local, remote }: Versions): string[] {
  const remoteLines = new Set(remote.filter((line) => line.trim() !== ''));
  if (!local.some((line) => remoteLines.has(line))) return [...remote, ...local];
  return applyHunks(
    remote,
    findHunks(remote, local).map((hunk) => ({ ...hunk, start: hunk.end })),
  );
}

/**
 * Three-way merge by line, then by word. A real conflict keeps both texts, `remote` first, with
 * `conflictSeparator` between them, so nothing that was typed is discarded.
 */
export function mergeText(
  base: string,
  local: string,
  remote: string,
  conflictSeparator = '\n',
  onConflict?: (conflict: TextConflict) => void,
): string {
  if (local === base || local === remote) return remote;
  if (remote === base) return local;
  const versions = { base: base.split('\n'), local: local.split('\n'), remote: remote.split('\n') };
  return mergeHunks(versions, findLineHunks, (lines) => {
    const [localText, remoteText] = [lines.local.join('\n'), lines.remote.join('\n')];
    // An edit of a line outlasts its removal.
    if (!localText || !remoteText) return localText ? lines.local : lines.remote;
    if (lines.base.join('') === '' && conflictSeparator === '\n') return mergeInsertedLines(lines);
    const mergedWords = mergeWords(lines);
    if (mergedWords !== null) return [mergedWords];
    const merged = remoteText + conflictSeparator + localText;
    onConflict?.({ local: localText, remote: remoteText, merged });
    return [merged];
  }).join('\n');
}
