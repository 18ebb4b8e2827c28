import {
  createStarterSkills,
  planSkill,
  QUIZ_SKILL,
  skillContentSchema,
  type SkillOutputFormat,
  type TemplateId,
} from '@cuemark/domain';
import { createAnalyzer } from '../../../functions/src/engines/analysis';
import { formatSkillText } from '../../../src/exporting/skillFormats';
import { createInput, lecture, meeting, SEGMENT_MS, visit } from '../../support/transcripts';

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
        speaker: 'Maria',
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

it.each([
  ['Draft a follow-up e-mail', 'email'],
  ['Follow-up email to the client', 'email'],
  ['Please write a short message with what we agreed.', 'email'],
  ['Quiz me on this lecture', 'quiz'],
  ['Make flashcards', 'quiz'],
  ['Draft a follow-up e-mail in French', 'unsupported'],
  ['Write a complaint letter to the council', 'unsupported'],
  ['Turn this into a blog post', 'unsupported'],
  ['Turn this visit into a punchy listing', 'unsupported'],
  ['Turn the decisions into a table', 'report'],
  ['List the objections and suggest replies', 'unsupported'],
  ['Translate the decisions', 'unsupported'],
  ['List what was said about the draft', 'report'],
  ['Write a list of every e-mail address', 'report'],
  ['When is the quiz?', 'report'],
])('plans the prompt "%s" as %s', (prompt, expectedKind) => {
  expect(planSkill(prompt).kind).toBe(expectedKind);
});

it('rejects a prompt that needs a language model', async () => {
  await expect(runSkill('Write a poem about the venue', 'markdown')).rejects.toMatchObject({
    code: 'language_model_required',
  });
});

it("builds a follow-up e-mail from the note's results", async () => {
  const input = { ...visit, client: { name: 'Ada Okafor', company: '' }, authorName: 'Sam Reed' };
  const paragraphs = formatSkillText(await runSkill('Draft a follow-up e-mail', 'list', input)).split(/\n+/);
  expect(paragraphs.slice(0, 2)).toEqual([
    'Hello Ada Okafor,',
    'Thank you for your time on Tuesday 3 March. Here are my notes.',
  ]);
  expect(paragraphs).toContain('“Our budget is between 350,000 and 400,000.”');
  expect(paragraphs).toContain('Mrs Okafor: Email the mortgage offer by Friday — due Friday 6 March.');
  expect(paragraphs.slice(-2)).toEqual(['Best regards,', 'Sam Reed']);
});

it.each(['Draft a follow-up e-mail', 'List the next steps'])(
  'uses the edited to-dos for "%s"',
  async (prompt) => {
    const todos = [{ text: 'Post the survey.', owner: null, dueDate: null, startMs: 0, segmentIds: [] }];
    const text = formatSkillText(
      skillContentSchema.parse(await runSkill(prompt, 'list', { ...visit, todos })),
    );
    expect(text).toContain('Post the survey.');
    expect(text).not.toContain('flood report');
  },
);

it('builds a quiz in which each question cites the segments that hold its answer', async () => {
  const content = await runSkill(QUIZ_SKILL.prompt, 'list', lecture);
  expect(content.entries.length).toBeGreaterThanOrEqual(5);
  for (const { text, answer, segmentIds } of content.entries) {
    const segments = lecture.segments.filter(({ id }) => segmentIds.includes(id));
    expect(segments.map((segment) => segment.text.toLowerCase()).join(' ')).toContain(answer.toLowerCase());
    expect(text).toContain('_____');
    expect(text.toLowerCase()).not.toContain(answer.toLowerCase());
  }
  expect(formatSkillText(content)).toContain(`(1) ${content.entries[0].answer}\n`);
});

const shop = createInput(
  'visit',
  `Customer: The zip on this jacket is broken. I really like the green raincoat.
   Seller: The green raincoat costs 89 euros. I'll refund the jacket today.`,
);

it.each<[TemplateId, string, typeof visit, string, string]>([
  ['general', 'Needs and objections', visit, 'Objections', 'flooding'],
  ['general', 'Next steps', meeting, 'To do', 'Tom: Sign the rental agreement — due Friday 6 March.'],
  ['real_estate', 'Buyer requirements', visit, 'Money', '350,000'],
  ['real_estate', 'Viewing feedback', visit, 'Concerns', 'flooding'],
  ['real_estate', 'Offer terms', visit, 'Next steps', 'mortgage offer'],
  ['education', 'Lesson report', lecture, 'What was explained', 'sustained rise'],
  ['education', 'Homework', lecture, 'Homework', 'chapter 12'],
  ['education', 'Key terms', lecture, 'Definition', 'policy rate'],
  ['retail', 'Order details', shop, 'Price', '89 euros'],
  ['retail', 'Customer preferences', shop, 'Likes', 'green raincoat'],
  ['retail', 'Returns and complaints', shop, 'What was promised', 'Refund the jacket'],
])('the %s starter Skill "%s" fills its sections', async (templateId, name, input, heading, expectedText) => {
  const { prompt } = createStarterSkills(templateId, 'user', 0).find((skill) => skill.name === name);
  const { sections } = await runSkill(prompt, 'markdown', input);
  expect(JSON.stringify(sections.find((section) => section.heading === heading))).toContain(expectedText);
});
