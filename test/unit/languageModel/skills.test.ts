import { getSourceChecksum, type SkillOutputFormat } from '@cuemark/domain';
import { createAnalyzer } from '../../../functions/src/engines/analysis';
import { createClaim } from '../../support/notesReplies';
import { SEGMENT_MS } from '../../support/transcripts';
import { createLongMeeting, siteVisit, startAnalyzer } from './analyzerHarness';

async function runSkill(prompt: string, outputFormat: SkillOutputFormat, reply: string, input = siteVisit) {
  const { analyzer, requests } = await startAnalyzer(() => ({ content: reply }));
  return { ...(await analyzer.runSkill(input, { name: 'Test', prompt, outputFormat })), requests };
}

const listBlocks = (items) =>
  items.map(({ markdown, isUncited, startMs }) => [markdown, isUncited ? null : startMs / SEGMENT_MS]);

describe('a Skill', () => {
  it('drafts one e-mail, whose greeting and sign-off cite nothing', async () => {
    const reply =
      'Dear S2,\n\nThank you for your time. The **quote** follows on Friday [5].\n\nBest wishes,\nRosa Vega [Phone]';
    const prompt = 'Draft a follow-up e-mail';
    const { items, requests } = await runSkill(prompt, 'markdown', reply, {
      ...siteVisit,
      authorName: 'Rosa Vega',
    });
    expect(listBlocks(items)).toEqual([
      ['Dear Speaker 2,', null],
      ['Thank you for your time. The **quote** follows on Friday.', 4],
      ['Best wishes,\nRosa Vega [Phone]', null],
    ]);
    expect(requests).toMatchObject([{ replyKeys: [], data: { request: prompt, author: 'Rosa Vega' } }]);
    expect(requests[0].body.messages[0].content).not.toContain('follow-up');
  });

  it.each([
    ['Rosa Vega', true],
    ['', false],
  ])('with authorName %j describes "author": %s', async (authorName, isDescribed) => {
    const { requests } = await runSkill('Say thanks', 'markdown', 'Thank you.', { ...siteVisit, authorName });
    expect(requests[0].body.messages[0].content.includes('"author"')).toBe(isDescribed);
  });

  it("translates the note's own summary, and keeps its moments", async () => {
    const item = { text: 'Empty the attic.', startMs: 5 * SEGMENT_MS, segmentIds: ['s5'] };
    const summary = {
      overview: 'A roof visit.',
      sections: [{ heading: 'Next steps', items: [item] }],
      analyzer: 'languageModel',
    };
    const reply = '```markdown\n## Próximos pasos\n- Vaciar el desván. [6]\n```';
    const { items, requests } = await runSkill('Translate the summary into Spanish', 'markdown', reply, {
      ...siteVisit,
      summary,
    });
    expect(requests[0].data.summary).toBe('A roof visit.\n## Next steps\n- Empty the attic. [6]');
    expect(listBlocks(items)).toEqual([
      ['## Próximos pasos', null],
      ['- Vaciar el desván.', 5],
    ]);
  });

  it('keeps every item of a list: with sub-items, an opinion, a wrong citation or none', async () => {
    const reply = `1. What does slate cost? [3]\n   - £650\n   - £850\n2. You never asked about a deadline.\n3. Too abrupt [7][6]\n4. Who clears the loft? [900]\n5. When did it start? [line 2]`;
    const { items } = await runSkill('Write a five-question quiz', 'list', reply);
    expect(listBlocks(items)).toEqual([
      ['1. What does slate cost?\n   - £650\n   - £850', 2],
      ['2. You never asked about a deadline.', null],
      ['3. Too abrupt', 6],
      ['4. Who clears the loft?', null],
      ['5. When did it start?', 1],
    ]);
  });

  it('writes a table with one cell for each column, and no column of citations', async () => {
    const reply =
      'Here it is:\n\n| Who | Task | Lines |\n|---|---|---|\n| **Rosa** | Quote | [5] |\n| Idris | Loft | | [6]\n| Nobody |\n\nNo start date was agreed.';
    expect((await runSkill('Who does what?', 'table', reply)).content).toMatchObject({
      columns: ['Who', 'Task'],
      rows: [
        { cells: ['Rosa', 'Quote'], startMs: 4 * SEGMENT_MS },
        { cells: ['Idris', 'Loft'], startMs: 5 * SEGMENT_MS },
        { cells: ['Nobody', ''], isUncited: true },
      ],
      footnote: 'No start date was agreed.',
    });
  });

  it('shows a reply without the requested table as a document', async () => {
    const { content, items } = await runSkill('List the pets', 'table', 'No pets were mentioned.');
    expect([content.format, items[0].text]).toEqual(['markdown', 'No pets were mentioned.']);
  });

  it('reads a long transcript in parts, writes once, and says when the result is cut off', async () => {
    const { analyzer, requests } = await startAnalyzer(({ data }) => ({
      content: data.extracts?.at(-1) ?? `A late van. [${parseInt(data.transcript.at(-1))}]\nIt cost 4`,
      finishReason: 'length',
    }));
    const { content, items } = await analyzer.runSkill(createLongMeeting(), {
      name: 'Test',
      prompt: 'Draft a complaint',
      outputFormat: 'markdown',
    });
    expect(requests.flatMap(({ data }) => data.transcript ?? [])).toHaveLength(900);
    expect(requests.at(-1).data.extracts).toHaveLength(requests.length - 1);
    expect([content.isTruncated, listBlocks(items)]).toEqual([true, [['A late van.', 899]]]);
  });
});

test('a translation has one line for each segment, and needs a language model', async () => {
  const { analyzer, requests } = await startAnalyzer(({ data }) => {
    const entries = Object.entries<string>(data).map(([number, text]) => [number, text.toUpperCase()]);
    return { content: Object.fromEntries(requests.length === 1 ? entries.slice(1) : entries) };
  });
  const input = createLongMeeting({}, 200);
  const pages = await analyzer.translateTranscript(input, 'de');
  expect(requests[0].body.messages[0].content).toContain('into German');
  expect(pages.flatMap(({ content }) => content.lines)).toEqual(
    input.segments.map(({ id, text }) => ({
      segmentId: id,
      sourceChecksum: getSourceChecksum(text),
      text: text.toUpperCase(),
    })),
  );
  await expect(
    createAnalyzer({ languageModel: null }).translateTranscript(input, 'de'),
  ).rejects.toMatchObject({ code: 'language_model_required' });
});

test("a comic's panels are in order, each with the quoted speaker", async () => {
  const panels = [
    'clear the loft tomorrow',
    'get the quote over',
    'do the lot in slate',
    "it's been dripping since",
  ].map((quote) => createClaim(1, quote, `${quote}!`, { mood: 'happy', caption: 'Meanwhile' }));
  const { analyzer } = await startAnalyzer(() => ({ content: { title: 'The roof', panels } }));
  const { content } = await analyzer.writeComic(siteVisit);
  expect(content.panels.map(({ speaker }) => speaker.at(-1))).toEqual(['2', '1', '1', '2']);
});
