import { joinInitialisms } from '../../../functions/src/engines/transcription/moonshine/joinInitialisms';

const createWords = (text) =>
  text.split(' ').map((word, index) => ({ text: word, startMs: 400 * index, endMs: 400 * index + 350 }));

describe('joinInitialisms', () => {
  it.each([
    ['Send the P. D. F. to H. R. today.', 'Send the PDF to HR today.'],
    ['Ask H. R., then the C. E. O.', 'Ask HR, then the CEO.'],
    ['We chose plan B. I agree.', 'We chose plan B. I agree.'],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(joinInitialisms(createWords(text)).map((word) => word.text)).toEqual(expectedText.split(' '));
  });

  it('spans the times of all its letters', () => {
    expect(joinInitialisms(createWords('the P. D. F. file'))[1]).toEqual({
      text: 'PDF',
      startMs: 400,
      endMs: 1550,
    });
  });
});
