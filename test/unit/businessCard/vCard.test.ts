import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';
import {
  businessCardDetailsSchema,
  encodeQrCode,
  formatVCard,
  MAX_CARD_FIELD_LENGTHS,
} from '../../../src/businessCard';
import { decodeQrCode } from '../../support/decodeQrCode';

const DETAILS = {
  name: 'Ana María Núñez',
  title: 'Agent; lettings',
  company: 'Stone, Reed & Co',
  phone: '+44 20 7946 0958',
  email: 'ana@example.com',
};

function renderQrCode(text: string): Buffer {
  const { moduleCount, pathData } = encodeQrCode(text);
  const size = moduleCount + 8;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-4 -4 ${size} ${size}"><path d="${pathData}"/></svg>`;
  return new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'zoom', value: 4 },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

describe('formatVCard', () => {
  test('formats every field and escapes separators', () => {
    expect(formatVCard(DETAILS).split('\r\n')).toEqual([
      'BEGIN:VCARD',
      'VERSION:3.0',
      'N:Núñez;Ana María;;;',
      'FN:Ana María Núñez',
      'ORG:Stone\\, Reed & Co',
      'TITLE:Agent\\; lettings',
      'TEL;TYPE=WORK,VOICE:+44 20 7946 0958',
      'EMAIL;TYPE=INTERNET:ana@example.com',
      'END:VCARD',
      '',
    ]);
  });

  test('omits empty fields', () => {
    expect(formatVCard({ name: '王伟', title: '', company: '', phone: '', email: '' })).toBe(
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:;王伟;;;\r\nFN:王伟\r\nEND:VCARD\r\n',
    );
  });

  test('a value never adds a property and unescapes to its input', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('\\', ',', ';', '\n', '\r', 'n', 'URL:x', 'é'),
      minLength: 1,
    });
    fc.assert(
      fc.property(textArbitrary, (company) => {
        const lines = formatVCard({ ...DETAILS, company }).split(/\r\n|[\r\n]/);
        expect(lines).toHaveLength(10);
        const unescapedLine = lines[4].replace(/\\(.)/g, (_match, character) =>
          character === 'n' ? '\n' : character,
        );
        expect(unescapedLine).toBe(`ORG:${company.replace(/\r\n?/g, '\n')}`);
      }),
      { seed: 1 },
    );
  });
});

describe('encodeQrCode', () => {
  const longestDetails = Object.fromEntries(
    Object.entries(MAX_CARD_FIELD_LENGTHS).map(([field, maxLength]) => [field, '語'.repeat(maxLength)]),
  );

  test.each([
    ['accented text', DETAILS],
    ['non-Latin text and emoji', { ...DETAILS, name: 'محمد 王伟 🏠' }],
    ['the maximum byte length', longestDetails],
  ])('a vCard with %s decodes unchanged', (_description, details) => {
    const vCard = formatVCard(details);
    expect(decodeQrCode(renderQrCode(vCard))).toBe(vCard);
  });
});

describe('businessCardDetailsSchema', () => {
  test.each([
    '',
    '(555) 010-0199',
    '+49 (0)30 / 123456',
    '555.010.0199 ext. 12',
    '\u202a+1 555\u2011010\u20110199\u202c',
  ])('accepts phone %j', (phone) => {
    expect(businessCardDetailsSchema.safeParse({ ...DETAILS, phone }).success).toBe(true);
  });

  test.each([
    ['name', '  '],
    ['phone', 'call me'],
    ['email', 'ana@'],
    ['company', 'x'.repeat(81)],
  ])('rejects an invalid %s', (field, value) => {
    const { error } = businessCardDetailsSchema.safeParse({ ...DETAILS, [field]: value });
    expect(error.issues.map((issue) => issue.path)).toEqual([[field]]);
  });
});
