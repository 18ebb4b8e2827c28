import { TEMPLATES } from '@cuemark/domain';
import { findClientValues } from '@cuemark/domain/src/suggestions/findClientValues';
import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { answerQuestion } from '../../../functions/src/engines/answering/answerQuestion';
import { createTranscriptKnowledge } from '../../../functions/src/engines/answering/createStandaloneKnowledge';
import {
  createTranscriptionEngine,
  readTranscriptionOptions,
} from '../../../functions/src/engines/transcription';
import { synthesizeSpeech } from '../../support/speechFixtures';
import { meeting } from '../../support/transcripts';

const FINNISH_TEXT =
  'Huomenna lahdemme junalla pohjoiseen, koska siella odottaa vanha ystavamme joka rakentaa uutta taloa jarven rannalle';

it('marks another language, and keeps the marker out of notes, titles, suggestions and answers', async () => {
  const engine = createTranscriptionEngine(
    readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH }),
  );
  const filePath = synthesizeSpeech([
    { voice: 'rms', text: 'Which area would you like to live in?', pauseMs: 2000 },
    { voice: 'awb', text: FINNISH_TEXT, pauseMs: 2000 },
    { voice: 'rms', text: 'I will send the contract to the customer tomorrow morning.' },
  ]);
  const { segments } = await engine.transcribeAudio({ filePath });
  expect(segments.map(({ text }) => text)).toEqual([
    expect.stringContaining('area'),
    '[Another language]',
    expect.stringContaining('contract'),
  ]);

  const input = { ...meeting, segments };
  const knowledge = await createTranscriptKnowledge(input);
  const results = await Promise.all([
    extractiveAnalyzer.analyzeTranscript(input),
    findClientValues({
      ...input,
      fields: TEMPLATES.real_estate.fields.client,
      productPrices: [],
      knownAreas: [],
    }),
    answerQuestion(knowledge, 'Which area would they like to live in?'),
  ]);
  expect(JSON.stringify(results)).toContain('contract');
  expect(JSON.stringify(results)).not.toMatch(/another language/i);
});
