import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { createInput } from '../../support/transcripts';

// Model-written. Every sentence that must not be displayed contains "pond".
const SCRIPT = `
  A: Okay, this is our spring planning meeting.
  A: The pond is the second item on the agenda.
  B: So the community garden has, um, forty plots and a wait waiting list of sixty families.
  C: A pond, demographically, for the garden plots.
  B: We have to, uh, we the whole pond in the garden gets the plots.
  C: The community garden needs a new irrig irrigation pump before the summer.
  A: Which is the pond by the garden plots, the the ones that.
  B: It floods the pond and the garden plots.
  C: If the pond near the garden pump.
  A: The families with the pond, um, are for the, for plots.
  A: For the pond we want for the pond.
  B: The old pump loses half of the water that the garden plots need.
  C: I'll order the pump by Friday.
  C: I'll order the liner by Friday, the pond one that we the other.
  A: I'll email the for the pond of by Monday.`;

it('displays only the well-formed, self-contained statements of a rambling meeting', async () => {
  const { outputs } = await extractiveAnalyzer.analyzeTranscript(createInput('meeting', SCRIPT));
  const { summary, recap, speakers, chapters, todos } = outputs;
  const texts = [
    ...[summary, recap, speakers].flatMap(({ items }) => items.map(({ text }) => text)),
    ...chapters.content.chapters.map((chapter) => chapter.summary),
  ];
  expect(texts).toContain('The community garden needs a new irrigation pump before the summer.');
  expect(texts.filter((text) => text.includes('pond'))).toEqual([]);
  expect(todos.content.todos).toMatchObject([{ text: 'Order the pump by Friday.', dueDate: '2026-03-06' }]);
});

it('gives a chapter no summary when it holds only fragments and recognition errors', async () => {
  const lines = SCRIPT.split('\n').filter((line) => line.includes('pond') && !line.includes("I'll"));
  const { outputs } = await extractiveAnalyzer.analyzeTranscript(
    createInput('meeting', [...lines, ...lines, 'B: We found our fenlatu at the garden plots.'].join('\n')),
  );
  expect(outputs.chapters.content.chapters).toMatchObject([{ summary: '' }]);
  expect(outputs.summary.items).toEqual([]);
});

it('titles a meeting with the name that it was given', async () => {
  const { title } = await extractiveAnalyzer.analyzeTranscript(createInput('meeting', SCRIPT.repeat(10)));
  expect(title).toBe('Spring planning meeting');
});

it("does not name a meeting after a participant's role", async () => {
  const introductions = '\nA: Omar is the landscape designer.\nB: We have a landscape designer.'.repeat(2);
  const { title } = await extractiveAnalyzer.analyzeTranscript(
    createInput('meeting', (introductions + SCRIPT.replace(' meeting', '') + introductions).repeat(3)),
  );
  expect(title).toMatch(/garden/i);
  expect(title).not.toMatch(/designer/i);
});
