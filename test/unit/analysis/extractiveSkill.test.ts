import type { SkillOutputFormat } from '@cuemark/domain';
import { createAnalyzer } from '../../../functions/src/engines/analysis';
import { createInput, meeting, SEGMENT_MS } from '../../support/transcripts';

const runSkill = async (prompt: string, outputFormat: SkillOutputFormat, input = meeting) =>
  (await createAnalyzer({ languageModel: null }).runSkill(input, { name: 'Test', prompt, outputFormat }))
    .content;

it('lists the passages that match the keywords of a prompt', async () => {
  expect(await runSkill('What was said about parking spaces?', 'list')).toEqual({
    skillName: 'Test',
    analyzer: 'extractive',
    format: 'list',
    entries: [
      {
        text: "I'm worried that the warehouse has only 60 parking spaces.",
        startMs: 3 * SEGMENT_MS,
        segmentIds: ['s3'],
      },
    ],
  });
});

it('finds a kind of passage that the transcript never names', async () => {
  expect(await runSkill('List every objection', 'table')).toMatchObject({
    columns: ['Topic', 'Speaker', 'What was said'],
    rows: [
      { cells: ['Concerns', 'Maria', expect.stringContaining('parking')] },
      { cells: ['Concerns', 'Maria', expect.stringContaining('exams')] },
    ],
  });
});

it('gives a document one section for each kind requested', async () => {
  expect(await runSkill('Write the decisions and the risks', 'markdown')).toMatchObject({
    sections: [{ heading: 'Decisions' }, { heading: 'Concerns' }],
  });
});

it('returns nothing when no passage answers the prompt', async () => {
  expect(await runSkill('Which medication was prescribed?', 'list')).toMatchObject({ entries: [] });
});

it('omits a fragment and quotes the antecedent of an initial pronoun', async () => {
  const input = createInput(
    'meeting',
    `A: Which is about the price of the for the hall.
     B: The cooperative has a spare chiller. It costs six hundred euros a month.`,
  );
  expect(await runSkill('List the prices', 'list', input)).toMatchObject({
    entries: [{ text: 'The cooperative has a spare chiller. It costs six hundred euros a month.' }],
  });
});

it('lists dated to-dos but no past events as deadlines', async () => {
  const input = createInput(
    'meeting',
    `A: The library roof leaked again in February.
     B: I'll call the roofer tomorrow.`,
  );
  expect(await runSkill('List the deadlines', 'list', input)).toMatchObject({
    entries: [{ text: "I'll call the roofer tomorrow." }],
  });
});
