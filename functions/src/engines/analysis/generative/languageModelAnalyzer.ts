import type { LanguageModelConfiguration } from '../../languageModel';
import type { Analyzer } from '../analyzer';
import { assembleComic, assembleOutputs, assembleSkillOutput } from '../assembleOutputs';
import { extractiveAnalyzer } from '../extractive/extractiveAnalyzer';
import { removeDuplicates } from '../text/words';
import { formatChunk, mapChunks, splitChunks } from './chunks';
import { groundClaims, isSupported } from './evidence';
import { generateFindings } from './generateFindings';
import { generateSkillContent } from './generateSkillContent';
import { createJsonGenerator } from './generator';
import { COMIC_INSTRUCTIONS, comicSchema } from './prompts';

export function createLanguageModelAnalyzer(configuration: LanguageModelConfiguration): Analyzer {
  const generator = createJsonGenerator(configuration);
  return {
    async analyzeTranscript(input) {
      return assembleOutputs(await generateFindings(generator, input), input);
    },
    async runSkill(input, skill) {
      return assembleSkillOutput(await generateSkillContent(generator, input, skill));
    },
    async writeComic(input) {
      const scripts = await mapChunks(
        splitChunks(input.segments, generator.maxDataTokenCount),
        async (chunk) => {
          const { title, panels } = await generator.generateJson(COMIC_INSTRUCTIONS, comicSchema, {
            transcript: formatChunk(chunk),
          });
          return { title, panels: groundClaims(panels, chunk) };
        },
      );
      const title = scripts.find((script) => isSupported(script.title, input.segments))?.title ?? null;
      // With too few supported panels, the speakers' own words still make a comic.
      return (
        assembleComic(title, removeDuplicates(scripts.flatMap(({ panels }) => panels))) ??
        extractiveAnalyzer.writeComic(input)
      );
    },
  };
}
