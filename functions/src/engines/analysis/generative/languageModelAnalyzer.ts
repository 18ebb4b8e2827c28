import type { LanguageModel } from '../../languageModel';
import { generateClientFields } from '../../suggestions/generateClientFields';
import type { Analyzer } from '../analyzer';
import { assembleOutputs, assembleSkillOutput } from '../assembleOutputs';
import { generateComic } from './generateComic';
import { generateFindings } from './generateFindings';
import { generateSkillContent } from './generateSkillContent';
import { ignoreUnusableReply } from './optionalRequests';
import { prepareRecording } from './recording';
import { translateHeadings } from './translateHeadings';

export function createLanguageModelAnalyzer(model: LanguageModel): Analyzer {
  return {
    async analyzeTranscript(input) {
      const recording = await prepareRecording(model, input);
      const notes = await translateHeadings(
        recording,
        assembleOutputs(await generateFindings(recording), input),
      );
      if (!input.clientForm) return notes;
      const clientFields = await generateClientFields(model, { ...input, ...input.clientForm }).catch(
        ignoreUnusableReply,
      );
      return { ...notes, clientFields };
    },
    async runSkill(input, skill) {
      return assembleSkillOutput(await generateSkillContent(await prepareRecording(model, input), skill));
    },
    async writeComic(input) {
      const comic = await generateComic(await prepareRecording(model, input)).catch(ignoreUnusableReply);
      // With too few supported panels, the speakers' own words still make a comic.
      return comic ?? (await import('../extractive/extractiveAnalyzer')).extractiveAnalyzer.writeComic(input);
    },
  };
}
