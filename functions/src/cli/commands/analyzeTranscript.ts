import { createAnalyzer } from '../../engines/analysis';
import { readLanguageModelConfiguration } from '../../engines/languageModel';
import { readTranscriptFile, transcriptFileSchema } from '../transcriptFile';

/** Returns each kind's items under its own name, and the structured form of every kind under `content`. */
export async function processFile(filePath: string): Promise<unknown> {
  const input = await readTranscriptFile(filePath, transcriptFileSchema);
  const analyzer = createAnalyzer({ languageModel: readLanguageModelConfiguration(process.env) });
  const { title, outputs } = await analyzer.analyzeTranscript(input);
  const drafts = Object.values(outputs);
  return {
    title,
    ...Object.fromEntries(drafts.map(({ kind, items }) => [kind, items])),
    ...outputs.chapters.content,
    ...outputs.decisions.content,
    ...outputs.todos.content,
    content: Object.fromEntries(drafts.map(({ kind, content }) => [kind, content])),
  };
}
