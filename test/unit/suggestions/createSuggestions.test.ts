import { createSuggestions } from '../../../src/suggestions/createSuggestions';

test('a suggested follow-up omits the doubtful items of the summary', () => {
  const summaryItems = [
    { text: 'The garden has 900 square metres.', startMs: 0, isDoubtful: true as const },
    { text: 'The limit is $380,000.', startMs: 3000 },
  ];
  expect(
    createSuggestions({ noteId: 'note', clientId: 'client', values: [], segments: [], summaryItems }),
  ).toMatchObject([{ fieldKey: 'followUp', value: 'The limit is $380,000.', startMs: 3000 }]);
});
