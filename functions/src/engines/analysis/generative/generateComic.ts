import { comicMoodSchema, MAX_COMIC_PANEL_COUNT } from '@cuemark/domain';
import { z } from 'zod';
import {
  countLineTokens,
  estimateTokenCount,
  formatLine,
  getDataTokenLimit,
  mapChunks,
  splitChunks,
} from '../../languageModel';
import { assembleComic } from '../assembleOutputs';
import { claimSchema, createEvidenceChecker, labelSchema } from './evidence';
import { createComicInstructions } from './prompts';
import type { Recording } from './recording';
import { replaceSpeakerCodes } from './speakerNames';

const replySchema = z.object({
  title: labelSchema,
  panels: z
    .array(claimSchema.extend({ mood: comicMoodSchema, caption: labelSchema }))
    .max(MAX_COMIC_PANEL_COUNT),
});

const MAX_REPLY_TOKEN_COUNT = 1000;

/** Null with too few supported panels. A comic has no room for "Check this", so a doubtful panel is left out. */
export async function generateComic(recording: Recording) {
  const { model, contextTokenCount, description, input, lines, speakerByCode } = recording;
  const checker = createEvidenceChecker(recording);
  const request = { instructions: createComicInstructions(input), maxTokenCount: MAX_REPLY_TOKEN_COUNT };
  const chunkTokenCount = getDataTokenLimit(contextTokenCount, request) - estimateTokenCount(description);
  const insertNames = (text: string) => replaceSpeakerCodes(text, speakerByCode);
  const scripts = await mapChunks(
    model,
    splitChunks(lines, chunkTokenCount, countLineTokens),
    async (chunk) => {
      const resolveClaim = checker.createClaimResolver(chunk);
      const data = { ...description, transcript: chunk.map(formatLine) };
      const reply = await model.generateJson({
        ...request,
        data,
        schema: replySchema,
        allowsPartialReply: true,
      });
      const panels = reply.panels.flatMap(({ mood, caption, ...claim }) => {
        const item = resolveClaim(claim);
        return item && !item.isDoubtful
          ? { ...item, text: insertNames(item.text), mood, caption: insertNames(caption) }
          : [];
      });
      return { title: insertNames(reply.title), panels };
    },
  );
  const panelByText = new Map(scripts.flatMap(({ panels }) => panels).map((panel) => [panel.text, panel]));
  return assembleComic(scripts[0]?.title || null, [...panelByText.values()]);
}
