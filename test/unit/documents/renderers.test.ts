import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import mammoth from 'mammoth';
import PDFDocument from 'pdfkit';
import { extractPages } from '../../../functions/src/engines/extraction/extractPages';
import { formatPlainText } from '../../../src/documents';
import { DOCUMENT_STYLES } from '../../../src/documents/documentStyles';
import { listMissingCharacters, loadFonts } from '../../../src/documents/pdf/loadFonts';
import { renderPdf } from '../../../src/documents/pdf/renderPdf';
import { Typesetter } from '../../../src/documents/pdf/Typesetter';
import { renderWord } from '../../../src/documents/renderWord';
import { readFont } from '../../support/documents';

const MARKUP = '<w:b/> & (a) \\ ) Tj **b** <script>';
const MODEL = {
  title: 'Launch plan',
  details: [{ label: 'Attendees', value: 'Søren, Анна' }],
  blocks: [
    { type: 'heading', level: 1, text: 'Summary' },
    { type: 'paragraph', text: MARKUP },
    {
      type: 'list',
      items: [{ text: 'Бюджет утверждён' }, { text: '预算已批准', caption: 'Priya', isChecked: true }],
    },
    { type: 'paragraph', text: 'الميزانية' },
    { type: 'table', columns: [{ title: 'Client' }, { title: 'Offer' }], rows: [['Omar', '$5']] },
  ],
  sender: { name: 'Maya Okafor', title: 'Agent', company: 'Vale', phone: '', email: 'maya@example.com' },
};
const EXPECTED_TEXTS = [
  'Launch plan',
  'Søren, Анна',
  MARKUP,
  'Бюджет утверждён',
  '预算已批准',
  'الميزانية',
  'Omar',
  'maya@example.com',
];

const readPdfPages = async (model) =>
  extractPages({ content: await renderPdf(model, readFont), kind: 'pdf' });

async function createTypesetter(text: string) {
  return new Typesetter(new PDFDocument({ font: '' }), await loadFonts(text, readFont));
}

describe('PDF', () => {
  test('holds every text literally', async () => {
    const [page] = await readPdfPages(MODEL);
    for (const text of EXPECTED_TEXTS) expect(page).toContain(text);
  });

  test('numbers each page, repeats the header of a table on it, and loses no row', async () => {
    const rows = Array.from({ length: 70 }, (_, index) => [`row-${index}`]);
    const pages = await readPdfPages({
      title: 'Report',
      blocks: [{ type: 'table', columns: [{ title: 'Client' }], rows }],
    });
    expect(pages.map((page) => page.includes('Client'))).toEqual([true, true, true]);
    expect(pages.map((page) => /\d of \d/.exec(page)[0])).toEqual(['1 of 3', '2 of 3', '3 of 3']);
    expect(pages.join().match(/row-\d+/g)).toEqual(rows.flat());
  });

  test('reads only the fallback fonts that a text needs', async () => {
    const listFallbacks = async (text: string) =>
      [...(await loadFonts(text, readFont)).keys()].filter((fontFamily) => fontFamily.startsWith('Noto'));
    expect(await listFallbacks('“Café” – €5 · Søren')).toEqual([]);
    expect(await listFallbacks('مرحبا')).toEqual(['NotoSansArabic']);
  });

  test('has a glyph for each script', async () => {
    const text = 'ЖΩợשعپ٣აԱአकকਕકକகకಕകකกກកကހཀᠮⵜᐃᏣܐߒᱚꯀ한预體郄あア㈱，→✓₹👍';
    expect(await listMissingCharacters(text, readFont)).toEqual([]);
  });

  test('lists each visible character without a glyph once', async () => {
    expect(await listMissingCharacters('𓀀 ❤\ufe0f\u2066\n𓀀 Ж', readFont)).toEqual(['𓀀']);
  });

  test('orders a right-to-left line visually, with numbers and Latin words unreversed', async () => {
    const text = 'سعر Riverside Park (45,000) يورو';
    const [line] = (await createTypesetter(text)).breakLines(text, DOCUMENT_STYLES.prose, 400);
    expect(line.isRightToLeft).toBe(true);
    expect(line.spans.map((span) => span.text).join('|')).toBe('يورو| |Riverside Park (45,000)| |سعر');
  });

  test('breaks any text within the width, without losing a character', async () => {
    const units = ['a', 'W', 'word', 'Ж', '预', '，', ' ', '-', '\n', 'x'.repeat(40)];
    const typesetter = await createTypesetter(units.join(''));
    const property = fc.property(fc.string({ unit: fc.constantFrom(...units), maxLength: 60 }), (text) => {
      const lines = typesetter.breakLines(text, DOCUMENT_STYLES.prose, 100);
      const typesetText = lines.flatMap(({ spans }) => spans.map((span) => span.text)).join('');
      expect(typesetText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      // Kerning between separately measured pieces can add a fraction.
      for (const { width } of lines) expect(width).toBeLessThan(103);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('Word', () => {
  test('holds every text literally, and marks right-to-left text', async () => {
    const content = await renderWord(MODEL);
    const { value } = await mammoth.extractRawText({ buffer: Buffer.from(content) });
    for (const text of EXPECTED_TEXTS) expect(value).toContain(text);
    expect(strFromU8(unzipSync(content)['word/document.xml']).match(/<w:(bidi|rtl)\/>/g)).toEqual([
      '<w:bidi/>',
      '<w:rtl/>',
    ]);
  });

  test('omits the characters that XML forbids', async () => {
    const entries = unzipSync(await renderWord({ title: 'a\u0000b\u001bc\ud800', blocks: [] }));
    for (const name of ['word/document.xml', 'docProps/core.xml'])
      expect(strFromU8(entries[name])).toContain('>abc<');
  });
});

test('plain text has no markup of its own', () => {
  expect(formatPlainText(MODEL)).toBe(
    `Launch plan\nAttendees: Søren, Анна\n\n\nSummary\n\n${MARKUP}\n\n• Бюджет утверждён\n☑ 预算已批准 (Priya)\n\nالميزانية\n\nClient: Omar\nOffer: $5\n\n\nMaya Okafor\nAgent, Vale\nmaya@example.com\n`,
  );
});
