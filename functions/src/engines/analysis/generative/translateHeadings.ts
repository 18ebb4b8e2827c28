import {
  type AiSection,
  DECISIONS_HEADING,
  getTodoHeading,
  KEY_POINTS_HEADING,
  LANGUAGE_NAMES,
} from '@cuemark/domain';
import type { AnalysisResult } from '../analyzer';
import { labelSchema } from './evidence';
import { createNumberedSchema, numberValues } from './numberedValues';
import { ignoreUnusableReply } from './optionalRequests';
import { createHeadingInstructions } from './prompts';
import type { Recording } from './recording';

const MAX_REPLY_TOKEN_COUNT = 600;

/** Puts the headings of the summary and the recap into the notes' language. An unusable reply leaves them English. */
export async function translateHeadings(
  { model, input }: Recording,
  notes: AnalysisResult,
): Promise<AnalysisResult> {
  const language = [input.notesLanguage, input.spokenLanguage].find((code) => code && LANGUAGE_NAMES[code]);
  if (!language || language === 'en') return notes;

  const { summary, recap } = notes.outputs;
  const headings = [
    ...new Set([
      ...[...summary.content.sections, ...recap.content.sections].map(({ heading }) => heading),
      // The user can add the first point, decision or to-do later.
      KEY_POINTS_HEADING,
      DECISIONS_HEADING,
      getTodoHeading(input.scenario),
    ]),
  ];
  const reply = await model
    .generateJson({
      instructions: createHeadingInstructions(language),
      data: numberValues(headings),
      schema: createNumberedSchema(headings.map(() => labelSchema.min(1))).refine(
        (translations) => new Set(Object.values(translations)).size === headings.length,
        'Each heading must have a different translation.',
      ),
      maxTokenCount: MAX_REPLY_TOKEN_COUNT,
    })
    .catch(ignoreUnusableReply);
  if (!reply) return notes;

  const translationByHeading = Object.fromEntries(
    headings.map((heading, index) => [heading, reply[index + 1] ?? heading]),
  );
  const translateSections = ({ sections }: { sections: AiSection[] }) =>
    sections.map(({ heading, items }) => ({ heading: translationByHeading[heading] ?? heading, items }));
  return {
    ...notes,
    outputs: {
      ...notes.outputs,
      summary: {
        ...summary,
        content: { ...summary.content, sections: translateSections(summary.content), translationByHeading },
      },
      recap: { ...recap, content: { ...recap.content, sections: translateSections(recap.content) } },
    },
  };
}
