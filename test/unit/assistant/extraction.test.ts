import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { extractPages } from '../../../functions/src/engines/extraction/extractPages';
import { RESOURCE_LIMITS } from '../../../functions/src/engines/extraction/limits';
import { createDocx, createPdf, createTextImage } from '../../support/documentFixtures';

jest.setTimeout(120_000);

const SENTENCE = 'The boiler was replaced in March and has a warranty of seven years.';
const ENCRYPTION_ENTRIES = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${'ab'.repeat(32)}> /U <${'cd'.repeat(32)}> >>`;

test('reads a PDF page by page, with OCR for a scanned page', async () => {
  const content = createPdf([SENTENCE, '', await createTextImage('The deposit is 5000 euros.')]);
  expect(await extractPages({ content, kind: 'pdf' })).toEqual([SENTENCE, '', 'The deposit is 5000 euros.']);
});

test('reads a photo that is upside down', async () => {
  const content = await sharp(await createTextImage(SENTENCE))
    .rotate(180)
    .toBuffer();
  expect((await extractPages({ content, kind: 'image' }))[0]).toContain('The boiler was replaced in March');
});

test('reads Word and plain text', async () => {
  expect(await extractPages({ content: createDocx(['Offer', 'Café 预算']), kind: 'doc' })).toEqual([
    'Offer\n\nCafé 预算',
  ]);
  expect(await extractPages({ content: Buffer.from('\ufeffOffer\r\nCafé'), kind: 'text' })).toEqual([
    'Offer\nCafé',
  ]);
});

const createZip = (entries) =>
  zipSync(Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, strToU8(xml)])));
const createSlide = (text) =>
  `<p:sld xmlns:p="p" xmlns:a="a"><p:cSld><p:spTree><p:sp><p:txBody><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sp></p:spTree></p:cSld></p:sld>`;

test.each([
  [
    'PPTX',
    createZip({
      'ppt/presentation.xml': '<presentation/>',
      'ppt/slides/slide10.xml': createSlide('Q&amp;A'),
      'ppt/slides/slide2.xml': createSlide('Café'),
    }),
    ['Café', 'Q&A'],
  ],
  [
    'XLSX',
    createZip({
      'xl/workbook.xml': '<workbook/>',
      'xl/sharedStrings.xml': '<sst><si><t>Desk</t></si></sst>',
      'xl/worksheets/sheet1.xml':
        '<worksheet><sheetData><row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1"><v>640</v></c></row></sheetData></worksheet>',
    }),
    ['Desk\t640'],
  ],
  [
    'RTF',
    Buffer.from(String.raw`{\rtf1\ansi{\fonttbl{\f0 Arial;}}Caf\'e9\par {\b Rent}\par}`),
    ['Café\nRent'],
  ],
  [
    'RTF with Unicode characters and their fallbacks',
    Buffer.from(
      "{\\rtf1\\ansi Zo\\u235\\'eb\\'92s {\\uc0\\u1041 a} \\u8364?5 \\uc2\\u-26492\\'d4\\'a4!\\par}",
    ),
    ['Zoë’s Бa €5 预!'],
  ],
  [
    'RTF with fonts of other character sets',
    Buffer.from(
      String.raw`{\rtf1\ansi\ansicpg1252{\fonttbl{\f0\fcharset0 A;}{\f1\fcharset204 B;}{\f2\fcharset134 C;}}{\f1\'c1\'fe} \'e9 \f2\'d4\'a4\par}`,
    ),
    ['Бю é 预'],
  ],
])('reads %s', async (_name, content, expectedPages) => {
  expect(await extractPages({ content, kind: 'doc' })).toEqual(expectedPages);
});

test.each([
  ['a truncated PDF', 'pdf', createPdf([SENTENCE]).subarray(0, 60), 'corrupt'],
  ['a PDF with a password', 'pdf', createPdf([SENTENCE], ENCRYPTION_ENTRIES), 'encrypted'],
  ['a truncated DOCX', 'doc', createDocx([SENTENCE]).subarray(0, 80), 'corrupt'],
  ['UTF-16 text', 'text', Buffer.from(SENTENCE, 'utf16le'), 'unsupported'],
  ['a file over 50 MiB', 'text', Buffer.alloc(50 * 1024 * 1024 + 1), 'too_large'],
] as const)('rejects %s with its reason', async (_name, kind, content, expectedCode) => {
  await expect(extractPages({ content, kind })).rejects.toMatchObject({ code: expectedCode });
});

test.each([
  ['timeoutMs', 1],
  ['memoryBytes', 1],
])('terminates the worker past %s', async (name, limit) => {
  const extraction = extractPages(
    { content: createPdf([SENTENCE]), kind: 'pdf' },
    { ...RESOURCE_LIMITS, [name]: limit },
  );
  await expect(extraction).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining(`${name} ${limit}`),
  });
});
