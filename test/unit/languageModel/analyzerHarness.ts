import { type AnalysisInput, createAnalyzer } from '../../../functions/src/engines/analysis';
import { startLanguageModelServer } from '../../support/languageModelServer';
import { createNotesResponse, type NotesReplies } from '../../support/notesReplies';
import { createInput } from '../../support/transcripts';

/** Model-written. Each segment is one line, so line N is segment `s${N - 1}`. */
export const siteVisit = createInput(
  'visit',
  `
  Speaker 1: Morning, I'm Rosa, from the, uh, the roofing people. And you're Mr, sorry, is it Idris?
  Speaker 2: Idris is fine. So it's the back bit, it's been dripping since, God, October.
  Speaker 1: Right, well we could patch it, or do the lot in slate, and that'd be, what, eight fifty.
  Speaker 2: We paid four twenty for the house, so, yeah, no, go on, do the lot.
  Speaker 1: Lovely. I'll, um, I'll get the quote over by Thursday. No, Friday.
  Speaker 2: And I'll clear the loft tomorrow. Could you do the gutters as well, maybe?
  Speaker 1: Not this time, no.`,
);

export function createLongMeeting(lineByIndex: Record<number, string> = {}, lineCount = 900) {
  const lines = Array.from(
    { length: lineCount },
    (_, index) =>
      `Speaker ${(index % 2) + 1}: ${lineByIndex[index] ?? `And then van ${index} was late out of the depot.`}`,
  );
  return createInput('meeting', lines.join('\n'));
}

let server: Awaited<ReturnType<typeof startLanguageModelServer>> | undefined;
afterEach(() => server?.close());

export async function startAnalyzer(...serverArguments: Parameters<typeof startLanguageModelServer>) {
  server = await startLanguageModelServer(...serverArguments);
  return { analyzer: createAnalyzer({ languageModel: server.configuration }), requests: server.requests };
}

export async function analyzeWith(input: AnalysisInput, replies: NotesReplies, contextTokenCount?: number) {
  const { analyzer, requests } = await startAnalyzer((request) => createNotesResponse(request, replies), {
    contextTokenCount,
  });
  return { ...(await analyzer.analyzeTranscript(input)), requests };
}

export const listTexts = ({ items }) =>
  items.map(({ text, isDoubtful }) => (isDoubtful ? `${text} (check)` : text));
