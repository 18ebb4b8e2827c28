import type { StubRequest, StubResponse } from './languageModelServer';

export type NotesStage =
  'extraction' | 'verification' | 'reconciliation' | 'outline' | 'headings' | 'clientFields';

/** Each stage's reply, or a function of the request's data. Omitted lists are empty and omitted claims confirmed. */
export type NotesReplies = Partial<Record<NotesStage, object | ((data: any) => object)>>;

export function getNotesStage({ replyKeys, data }: StubRequest): NotesStage | null {
  if (replyKeys.includes('decisions')) return 'extraction';
  if (replyKeys.includes('replaced')) return 'reconciliation';
  if (replyKeys.includes('headline')) return 'outline';
  if (replyKeys.includes('values')) return 'clientFields';
  if (Object.values(data).includes('Decisions')) return 'headings';
  return data.claims ? 'verification' : null;
}

export function createNotesResponse(request: StubRequest, replies: NotesReplies): StubResponse {
  const { data } = request;
  const stage = getNotesStage(request);
  const defaults = {
    extraction: { names: [], topics: [], decisions: [], todos: [], questions: [], points: [], views: [] },
    verification: Object.fromEntries(Object.keys(data.claims ?? {}).map((id) => [id, 'confirmed'])),
    reconciliation: { replaced: [], ranking: [] },
    outline: { title: '', overview: '', headline: '', continued: [] },
    headings: data,
    clientFields: { values: [] },
  };
  const reply = replies[stage];
  return { content: { ...defaults[stage], ...(typeof reply === 'function' ? reply(data) : reply) } };
}

export function createClaim(line: number, quote: string, text: string, fields: object = {}) {
  return { lines: [line], quote, text, ...fields };
}
