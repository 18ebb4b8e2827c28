import { questionSchema } from '@cuemark/domain';
import { z } from 'zod';
import { answerQuestion } from '../../engines/answering/answerQuestion';
import {
  createStandaloneKnowledge,
  createTranscriptKnowledge,
} from '../../engines/answering/createStandaloneKnowledge';
import { createLanguageModel, readLanguageModelConfiguration } from '../../engines/languageModel';
import { recordsFileSchema } from '../recordsFile';
import { readTranscriptFile, transcriptFileSchema } from '../transcriptFile';

const questionFileSchema = z.looseObject({ questions: z.array(questionSchema) });

/** The file has a transcript or records. Each question is answered on its own, not as a follow-up. */
export async function processFile(filePath: string) {
  const { questions, segments } = await readTranscriptFile(filePath, questionFileSchema, 'questions');
  const knowledge = segments
    ? await createTranscriptKnowledge(await readTranscriptFile(filePath, transcriptFileSchema))
    : createStandaloneKnowledge(await readTranscriptFile(filePath, recordsFileSchema, 'records'));
  const configuration = readLanguageModelConfiguration(process.env);
  const writer = configuration && { languageModel: createLanguageModel(configuration) };
  const answers = [];
  for (const question of questions) {
    const { text, citations, query, unknownPhrases } = await answerQuestion(knowledge, question, { writer });
    answers.push({
      text,
      isAnswered: query ? unknownPhrases.length === 0 : citations.length > 0,
      citations: citations.map((citation) =>
        citation.kind === 'note' ? { startMs: citation.startMs ?? 0 } : { name: citation.label },
      ),
      query,
    });
  }
  return { answers };
}
