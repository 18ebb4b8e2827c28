import { Allow, parse as parsePartialJson } from 'partial-json';
import { z } from 'zod';

/** `problem` names paths and limits only, never the reply's text. */
type ParsedReply<Output> = { output: Output } | { problem: string };

const MAX_LISTED_ISSUE_COUNT = 3;
/** Each round removes one element. */
const MAX_SALVAGE_ROUND_COUNT = 200;

/** Without constrained decoding, a model can put reasoning, a greeting or a code fence before its JSON. */
function removePreamble(text: string): string {
  const reply = text.replace(/^\s*<think>[^]*?<\/think>/, '');
  return reply.slice(Math.max(0, reply.indexOf('{')));
}

export function parseReply<Output>(text: string, schema: z.ZodType<Output>): ParsedReply<Output> {
  const reply = removePreamble(text);
  let value: unknown;
  try {
    value = JSON.parse(reply.slice(0, reply.lastIndexOf('}') + 1));
  } catch {
    return { problem: 'It is not one complete JSON object.' };
  }
  const { success, data, error } = schema.safeParse(value);
  return success
    ? { output: data }
    : { problem: z.prettifyError({ issues: error.issues.slice(0, MAX_LISTED_ISSUE_COUNT) }) };
}

/** Removes the list element that holds `issue`, or a list's excess. False when the issue is in no list. */
function removeInvalidElement(root: unknown, issue: z.core.$ZodIssue): boolean {
  const getValue = (path: PropertyKey[]) =>
    path.reduce((parent, key) => (parent as Record<PropertyKey, unknown>)[key], root);
  const invalidValue = getValue(issue.path);
  if (issue.code === 'too_big' && Array.isArray(invalidValue)) {
    // A model that repeats itself can have new elements after the repetitions.
    const elements = new Map(invalidValue.map((element: unknown) => [JSON.stringify(element), element]));
    invalidValue.splice(0, Infinity, ...[...elements.values()].slice(0, Number(issue.maximum)));
    return true;
  }
  const depth = issue.path.findLastIndex((key) => typeof key === 'number');
  if (depth >= 0) (getValue(issue.path.slice(0, depth)) as unknown[]).splice(Number(issue.path[depth]), 1);
  return depth >= 0;
}

/** The complete and valid list elements of a reply that is cut off or invalid; null when the rest fails `schema`. */
export function salvageReply<Output>(text: string, schema: z.ZodType<Output>): { output: Output } | null {
  let value: unknown;
  try {
    value = parsePartialJson(removePreamble(text), Allow.OBJ | Allow.ARR);
  } catch {
    return null;
  }
  for (let roundIndex = 0; roundIndex < MAX_SALVAGE_ROUND_COUNT; roundIndex++) {
    const { success, data, error } = schema.safeParse(value);
    if (success) return { output: data };
    const issues = [...error.issues].sort((left, right) => right.path.length - left.path.length);
    if (!issues.some((issue) => removeInvalidElement(value, issue))) break;
  }
  return null;
}
