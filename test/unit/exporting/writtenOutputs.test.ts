import { getSourceChecksum } from '@cuemark/domain';
import { formatNoteMarkdown, formatOutputMarkdown, formatSkillText } from '../../../src/exporting';
import { buildResolvedNote } from '../../support/noteFixtures';
import { createSampleRecord } from '../../support/sampleRecords';

const scope = { userId: 'ana', orgId: null };
const note = createSampleRecord('notes', scope);

test('a written Skill result keeps its Markdown, without HTML or images, and has times only where it cites', () => {
  const items = [
    { markdown: 'Dear **Sam**,', isUncited: true },
    { markdown: '- Offer <400k <script>' },
    { markdown: '- See ![plan](https://example.com/plan.png)' },
    { markdown: 'Best,\nAna', isUncited: true },
  ].map((item) => ({ ...item, startMs: 8000 }));
  const content = { skillName: 'E-mail', format: 'markdown', sections: [{ heading: '', items }] };
  expect(formatOutputMarkdown({ kind: 'skill', content })).toBe(
    '## E-mail\n\nDear **Sam**,\n\n- Offer \\<400k \\<script> (0:08)\n- See \\![plan](https://example.com/plan.png) (0:08)\n\nBest,\nAna',
  );
  expect(formatSkillText(content)).toMatch(/^Dear Sam,\n\n• Offer <400k <script>\n• See .*\n\nBest,\nAna$/);
});

test('an export marks a doubtful to-do until it is ticked, and translates only the lines that are unchanged', () => {
  const todos = [false, true].map((done) =>
    createSampleRecord('todos', scope, { origin: 'ai', isDoubtful: true, done }),
  );
  const segments = ['Good morning.', 'It costs fifty.'].map((text, index) => ({
    id: `s${index}`,
    speaker: 'Ana',
    startMs: 0,
    text,
  }));
  const lines = [
    { segmentId: 's0', sourceChecksum: getSourceChecksum('Good morning.'), text: 'Buenos días.' },
    { segmentId: 's1', sourceChecksum: getSourceChecksum('It costs fifteen.'), text: 'Cuesta quince.' },
  ];
  const markdown = formatNoteMarkdown(
    buildResolvedNote({
      note,
      todos,
      originalSegments: segments,
      originalOutputs: [{ kind: 'translation', content: { language: 'es', lines } }],
    }),
  );
  expect(markdown.match(/^.*Check this.*$/gm)).toEqual([expect.stringContaining('- [ ] ')]);
  expect(markdown).toContain(
    '## Transcript in Spanish\n\n**Ana** (0:00): Buenos días.\n\n**Ana** (0:00): It costs fifty.',
  );
});
