import { questionSchema } from '@cuemark/domain';
import { z } from 'zod';
import { answerQuestion } from '../../engines/answering/answerQuestion';
import { createTranscriptKnowledge } from '../../engines/answering/createTranscriptKnowledge';
import { createLanguageModel, readLanguageModelConfiguration } from '../../engines/languageModel';
import { readTranscriptFile, transcriptFileSchema } from '../transcriptFile';

const questionFileSchema = transcriptFileSchema.extend({ questions: z.array(questionSchema) });

/** Each question is answered on its own, not as a follow-up. */
export async function processFile(filePath: string) {
  const { questions, ...input } = await readTranscriptFile(filePath, questionFileSchema);
  const knowledge = await createTranscriptKnowledge(input);
  const configuration = readLanguageModelConfiguration(process.env);
  const writer = configuration && { languageModel: createLanguageModel(configuration) };
  const answers = [];
  for (const question of questions) {
    const { text, citations } = await answerQuestion(knowledge, question, { writer });
    answers.push({
      text,
      citations: citations.flatMap((citation) =>
        citation.kind === 'note' ? { startMs: citation.startMs ?? 0 } : [],
      ),
    });
  }
  return { answers };
}
