import { extractiveAnalyzer } from '../../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { createInput } from '../../support/transcripts';

it.each([
  ['Note to myself about the loft conversion.', 'Loft conversion'],
  ["Hey Priya, it's Sam from Delta Roofing, I'm calling about the loft conversion.", 'Loft conversion'],
  ['I will present the staircase.', null],
  ['Hello. Thank you. Can you hear me? Good. Okay. Yes. Right. This memo is a note about the loft.', 'Loft'],
])('names the subject after the opening: %s', async (opening, expectedTitle) => {
  const { title, outputs } = await extractiveAnalyzer.analyzeTranscript(
    createInput('memo', `A: ${opening} The staircase is too steep. A new staircase would be expensive.`),
  );
  expect(title).toBe(expectedTitle);
  expect(outputs.summary.items.filter(({ text }) => /Note to|calling|present/.test(text))).toEqual([]);
});

it('names a meeting without a common subject by its announced topics', async () => {
  const { title } = await extractiveAnalyzer.analyzeTranscript(
    createInput(
      'meeting',
      `A: Let's start with the timetable.
       B: The bus company needs the new times. The bus company runs two routes.
       A: Let's move on to mobile phones.
       B: We confiscated two hundred phones last term.
       A: The next item is the library.
       B: The roof leaked again in February.`,
    ),
  );
  expect(title).toBe('Timetable, mobile phones and library');
});
