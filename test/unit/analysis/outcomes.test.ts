import { extractOutcomes } from '../../../functions/src/engines/analysis/extractive/outcomes';
import { rankSentences } from '../../../functions/src/engines/analysis/extractive/salience';
import { createInput } from '../../support/transcripts';

/** `|` separates the turns of two alternating speakers. */
function extractFromDialogue(dialogue: string) {
  const lines = dialogue.split(' | ').map((text, index) => `${index % 2 === 0 ? 'Ana' : 'Ben'}: ${text}`);
  const input = createInput('meeting', lines.join('\n'));
  return extractOutcomes(rankSentences(input), input);
}

it('finds a decision and a to-do in two sentences', () => {
  expect(
    extractFromDialogue('We decided to launch in March. Maria will send the contract by Friday.'),
  ).toMatchObject({
    decisions: [{ text: 'We decided to launch in March.' }],
    todos: [{ text: 'Maria will send the contract by Friday.', owner: 'Maria', dueDate: '2026-03-06' }],
  });
});

it.each([
  ['Um, so we agreed to, uh, close the Leeds office.', 'We agreed to close the Leeds office.'],
  ["We'll ship the manual with every kettle.", "We'll ship the manual with every kettle."],
  ["We'll ship the instructions with every kettle.", "We'll ship the instructions with every kettle."],
  ["We'll replace the whiteboard in every classroom.", "We'll replace the whiteboard in every classroom."],
  ['We decided not to renew the lease.', 'We decided not to renew the lease.'],
  ["Okay, we're moving the release to Tuesday.", "We're moving the release to Tuesday."],
  ['So the plan is to freeze the code on Thursday.', 'The plan is to freeze the code on Thursday.'],
  [
    "We talked to the printer, we decided to delay the catalogue, the photos aren't ready.",
    "We talked to the printer, we decided to delay the catalogue, the photos aren't ready.",
  ],
  ["We're not opening on Sundays, that's settled.", "We're not opening on Sundays, that's settled."],
  ['Agreed, we close on Mondays.', 'We close on Mondays.'],
  ['Decision: we close on Mondays.', 'Decision: we close on Mondays.'],
  ["The fee rises to ten euros, that's decided.", "The fee rises to ten euros, that's decided."],
  ['The choir stays in the chapel. Is everyone happy with that? | Yes.', 'The choir stays in the chapel.'],
  ['We agreed that Tom pays half and we pay the rest.', 'We agreed that Tom pays half and we pay the rest.'],
  ['The partners have decided to sell the annex.', 'The partners have decided to sell the annex.'],
  ["I'm going with the oak worktop.", "I'm going with the oak worktop."],
  ["Let's keep the van. | Fine.", 'Agreed to keep the van.'],
  [
    "Let's not repair the van, we'll lease one instead. | Agreed.",
    "Let's not repair the van, we'll lease one instead.",
  ],
  ['The board approved the merger.', 'The board approved the merger.'],
  [
    "I propose that we raise the service charge. | I'm not convinced. | All in favour? That's carried.",
    'Agreed to raise the service charge.',
  ],
  ['Fair enough, the release stays on Tuesday then.', 'The release stays on Tuesday then.'],
  [
    "Let's print two hundred programmes, scratch that, let's put the schedule online. | Okay.",
    'Agreed to put the schedule online.',
  ],
  ['After a long debate, we chose Postgres.', 'After a long debate, we chose Postgres.'],
  ["Okay, that's settled, we'll hire two nurses.", "We'll hire two nurses."],
  ["It's decided then. We will hire two nurses.", 'Agreed to hire two nurses.'],
  ["Should we postpone the audit to June? | Yes, let's do that.", 'Agreed to postpone the audit to June.'],
  ["Let's drop the Android tablet version. | Okay.", 'Agreed to drop the Android tablet version.'],
  [
    "Let's go with the red logo. Actually, scratch that. Let's go with the green one.",
    "Let's go with the green one.",
  ],
])('finds the decision in: %s', (dialogue, expectedText) => {
  expect(extractFromDialogue(dialogue).decisions).toMatchObject([{ text: expectedText }]);
});

it.each([
  'Have we decided to launch in March?',
  'have we decided to launch in march',
  "We haven't decided on the supplier yet.",
  "I don't think we agreed to the discount.",
  "We've decided on the colour.",
  'Nothing was decided about the budget.',
  'The printer has decided to stop working again.',
  "I'm going with the kids to the zoo.",
  "In case it rains, we'll move the party indoors.",
  "It's not true that we decided to close the shop and we agreed to sell the van.",
  "Option one is we keep the shop and we'll drop the website.",
  'We decided to sell the van, but we changed our minds.',
  'The choir stays in the chapel. Is everyone happy with that? | No.',
  'I move that we cancel the gala dinner. | The motion fails.',
  'If we go with the cheaper supplier, quality drops.',
  "Let's drop the Android tablet version. | Okay,",
  "Let's not get ahead of ourselves. | Agreed.",
  'Maybe we should raise the price. | Hmm.',
  'We should raise the price to 50 euros. | No, I disagree.',
  "Let's raise the price to 50 euros. | Sounds good. | On second thought, forget that.",
  'I agreed with the reviewer about the font.',
  'We want to understand why sales fell by 20 percent. | The weather will be part of the answer.',
])('finds no decision in: %s', (dialogue) => {
  expect(extractFromDialogue(dialogue).decisions).toEqual([]);
});

it.each([
  ['Can you book the room for Thursday? | Sure.', 'Book the room for Thursday.', 'Ben'],
  ['Can you book the room for Thursday? | Great.', 'Book the room for Thursday.', null],
  ['Oluwaseun will prepare the forecast.', 'Oluwaseun will prepare the forecast.', 'Oluwaseun'],
  ['Tom and Maria will review the budget.', 'Tom and Maria will review the budget.', 'Tom and Maria'],
  ['The legal team needs to review the terms.', 'The legal team needs to review the terms.', 'Legal team'],
  ["The lab report's due on Friday.", "The lab report's due on Friday.", null],
  ['Buy milk, eggs and bread.', 'Buy milk, eggs and bread.', null],
  ["I've got to finish the forecast.", 'Finish the forecast.', 'Ana'],
  ["I'll pick up the keys from the vendor.", 'Pick up the keys from the vendor.', 'Ana'],
  ["I've got to pick up the keys tomorrow.", 'Pick up the keys tomorrow.', 'Ana'],
  ['Remind me to pick up the kids.', 'Pick up the kids.', null],
  ['Gotta renew my passport.', 'Renew my passport.', 'Ana'],
  ["Aisha said she'd handle the badges.", "Aisha said she'd handle the badges.", 'Aisha'],
  ['I can get a valuation. | Please do.', 'Get a valuation.', 'Ana'],
  ["Marcus says the plumber is late. | I'll ping him after lunch.", 'Ping him after lunch.', 'Ben'],
  ["Maria, is the plumber late? | I'll email him today.", 'Email him today.', 'Ben'],
  ["I'll review the draft by tomorrow. Sorry, by Monday.", 'Review the draft by Monday.', 'Ana'],
  [
    "I'll book an engineer for Saturday. | Saturday doesn't work. Can you do Monday? | Yes. I'll book the engineer for Monday.",
    'Book the engineer for Monday.',
    'Ana',
  ],
  [
    "Lisa, you take care of the paperwork, okay? | Yep, I'll get that done tomorrow.",
    'Take care of the paperwork.',
    'Lisa',
  ],
  [
    "I'll write the cleanup script and run it. | Fine. Staging is idle. To recap, Sam will write the cleanup script.",
    'Write the cleanup script and run it.',
    'Ana',
  ],
  ["I'll give you a call next Tuesday.", 'Call back next Tuesday.', 'Ana'],
  ["I'll be drafting the lease on Monday.", 'Draft the lease on Monday.', 'Ana'],
  [
    "Today I'm going to fix the login bug, no blockers.",
    "Today I'm going to fix the login bug, no blockers.",
    'Ana',
  ],
  ["I'll send the plan on Friday. | Is the survey on Monday?", 'Send the plan on Friday.', 'Ana'],
  ["I'll send the plan on Friday. | Great, see you Monday.", 'Send the plan on Friday.', 'Ana'],
  ['David, please update the roadmap.', 'Update the roadmap.', 'David'],
  ["Tomorrow I'll call the supplier.", 'Call the supplier tomorrow.', 'Ana'],
  ["I'll prepare the slides.", 'Prepare the slides.', 'Ana'],
  ['Action item: renew the certificate.', 'Renew the certificate.', null],
  ['Action item for Sarah: renew the certificate.', 'Renew the certificate.', 'Sarah'],
  ['Sarah is responsible for the catering.', 'Sarah is responsible for the catering.', 'Sarah'],
])('finds the to-do in: %s', (dialogue, text, owner) => {
  expect(extractFromDialogue(dialogue).todos).toMatchObject([{ text, owner }]);
});

it.each([
  "I won't send the contract.",
  'Maria will not send the contract.',
  'Maria sent the contract on Friday.',
  'Will Maria send the contract?',
  "Maybe I'll call the supplier.",
  'It will rain on Friday.',
  'The system will send an email to every customer.',
  "Can you send the report today? | No, I can't.",
  "I'll be honest, the numbers are bad.",
  "The landlord promised a new boiler. | I'll believe it when I see it.",
  "I'll give you a ring Wednesday. | Ooh, I'm on nights Wednesday, is Thursday any good? | Thursday's fine.",
  "I'll call you on Tuesday. | I'm away on Tuesday, can we do Wednesday? | Of course.",
  "I'll bring the keys tomorrow. | Make it Friday.",
  "Sarah's going to love that fireplace.",
  'Can you hear me?',
  "No, hang on, she's got swimming. | I'll do that on Saturday.",
  "Tom said he would pay, and I'll send the receipt.",
  "I'll book the minibus. | Don't bother, the hotel has a shuttle.",
  'How can I help you today? | I need to check my account balance.',
  "I'll share my screen.",
  "I'll order the banners. Actually, never mind.",
])('finds no to-do in: %s', (dialogue) => {
  expect(extractFromDialogue(dialogue).todos).toEqual([]);
});

it.each([
  ["By Friday, I'll send the contract.", 'Send the contract by Friday.', 'Ana', '2026-03-06'],
  [
    "I'll send the contract, it has to be there by Friday.",
    'Send the contract, it has to be there by Friday.',
    'Ana',
    '2026-03-06',
  ],
  ["I'll call her tomorrow.", 'Call her tomorrow.', 'Ana', '2026-03-04'],
  ["I'll call her to-morrow.", 'Call her tomorrow.', 'Ana', '2026-03-04'],
  ["I'll send the plan by Thursday. Sorry, no, Friday.", 'Send the plan by Friday.', 'Ana', '2026-03-06'],
  ['Let me ring the fitter on Friday.', 'Ring the fitter on Friday.', 'Ana', '2026-03-06'],
  ["Somebody should warn the pharmacy. | I'll do that by Friday.", 'Warn the pharmacy.', 'Ben', '2026-03-06'],
  ["I'll introduce you to our lawyer.", 'Introduce you to our lawyer.', 'Ana', null],
  ['Could you borrow a projector? | Yeah, no problem.', 'Borrow a projector.', 'Ben', null],
])('finds the task, owner and due date in: %s', (dialogue, text, owner, dueDate) => {
  expect(extractFromDialogue(dialogue).todos).toMatchObject([{ text, owner, dueDate }]);
});

it.each([
  'I will present the site plan.',
  'Today we need to sort out the Easter menu.',
  'Let me check the calendar.',
  "Yeah, hang on, I'll shut the door.",
  "I'll just grab a pen.",
  'I will close the meeting.',
  'Let me show you the figures for next week.',
  'Could you remind us how long the harvest takes? | Sure.',
  'Can you check the pressure gauge for me? | Sure.',
])('finds no to-do in what is done during the conversation: %s', (dialogue) => {
  expect(extractFromDialogue(dialogue).todos).toEqual([]);
});

it.each([
  "I've got to pick up the kids.",
  'Sorry, I need to drop my daughter off at nine tomorrow.',
  'We have to collect the twins at three today.',
  "I've got to pick up Noah.",
  'I have to let the plumber in.',
  "Right, I'll catch the last train.",
  "I'm gonna take the dog to the vet on Friday.",
])('finds a to-do only in a memo for the personal matter: %s', (text) => {
  const memo = createInput('memo', `Ana: ${text}`);
  expect(extractFromDialogue(text).todos).toEqual([]);
  expect(extractOutcomes(rankSentences(memo), memo).todos).toHaveLength(1);
});

it('lists no historical decision of a lecture', () => {
  const input = createInput('lecture', 'A: In 1902 the committee decided to abandon the canal.');
  expect(extractOutcomes(rankSentences(input), input).decisions).toEqual([]);
});

it('keeps the tasks and takes no forecast for a decision in a fluent meeting of over 120 sentences', () => {
  const reports = 'The clinic had ninety bookings in May. | The nurses saw forty patients. | '.repeat(61);
  expect(
    extractFromDialogue(
      `${reports}We decided to hire a second nurse. | The treatment room will be crowded with two nurses. | Please order three thousand doses. | Will do.`,
    ),
  ).toMatchObject({
    decisions: [{ text: 'We decided to hire a second nurse.' }],
    todos: [{ text: 'Order three thousand doses.', owner: 'Ben' }],
  });
});
