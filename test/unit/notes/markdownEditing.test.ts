import { continueLinePrefix, toggleInlineMark } from '../../../src/notes';

const MARKS = { B: '**', I: '_' };

/** Applies toolbar buttons and typed text to `initialText`, in which `|` is the cursor. */
function applyInputs(initialText: string, inputs: string[]): string {
  const index = initialText.indexOf('|');
  let state = { text: initialText.replace('|', ''), selection: { start: index, end: index } };
  const insertText = (text) =>
    state.text.slice(0, state.selection.start) + text + state.text.slice(state.selection.end);
  for (const input of inputs) {
    const cursorIndex = state.selection.start + input.length;
    const typed = { text: insertText(input), selection: { start: cursorIndex, end: cursorIndex } };
    state = MARKS[input]
      ? toggleInlineMark(state, MARKS[input])
      : (continueLinePrefix(state, typed.text) ?? typed);
  }
  return insertText('|');
}

test.each([
  ['|', ['B', 'urgent', 'B', ' plain'], '**urgent** plain|'],
  ['|', ['B', 'urgent ', 'B', 'plain'], '**urgent** plain|'],
  ['|', ['B', 'B'], '|'],
  ['|', ['B', 'a', 'B', 'B', 'b'], '**ab|**'],
  ['|', ['B', 'a', 'B', ' ', 'B', 'b', 'B'], '**a** **b**|'],
  ['|', ['B', 'I', 'both', 'I', 'B', '.'], '**_both_**.|'],
  ['**ur|gent** call', ['B'], 'ur|gent call'],
  ['file_name |and_more', ['I'], 'file_name _|_and_more'],
  ['- [x] Call|', ['\n'], '- [x] Call\n- [ ] |'],
  ['  - a|\n  - b', ['\n'], '  - a\n  - |\n  - b'],
  ['9. Sign| and send', ['\n'], '9. Sign\n10. | and send'],
  ['> Quote|', ['\n'], '> Quote\n> |'],
  ['- [ ] Call|', ['\n', '\n', 'Then'], '- [ ] Call\n\nThen|'],
  ['## Plan|', ['\n'], '## Plan\n|'],
  ['|- a', ['\n'], '\n|- a'],
  ['- a|', ['b\n'], '- ab\n|'],
])('%j with inputs %j becomes %j', (initialText, inputs, expectedText) => {
  expect(applyInputs(initialText, inputs)).toBe(expectedText);
});
