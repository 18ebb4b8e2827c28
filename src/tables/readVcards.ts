import { AppError } from '@cuemark/domain';
import VCard from 'vcf';
import { capitalize } from '../utils/capitalize';
import { decodeText } from '../utils/decodeText';
import { TimeSlicer } from '../utils/TimeSlicer';
import { LabeledRows } from './LabeledRows';
import { assertWithinLimit, MAX_ROW_COUNT, type ProgressListener, type Table } from './table';

/** In characters; it leaves room for an embedded photo. */
const MAX_CARD_LENGTH = 4_000_000;
const MAX_PROPERTY_COUNT = 1000;
/** Media, and the bookkeeping of the exporting app. The parser gives property names in camel case. */
const IGNORED_PROPERTY_PATTERN =
  /^(?:version|prodid|rev|uid|n|fn|photo|logo|sound|key|xAb(?:label|adr|uid|showas)|xImage.*)$/i;
const STRUCTURED_PROPERTIES = ['n', 'adr', 'org'];
const HEADING_BY_PROPERTY = new Map([
  ['tel', 'Phone'],
  ['email', 'E-mail'],
  ['title', 'Job title'],
  ['adr', 'Address'],
  ['bday', 'Birthday'],
  ['url', 'Website'],
  ['note', 'Notes'],
]);

/** Android writes vCard 2.1, where a quoted-printable value continues after a line that ends with `=`. */
function joinSoftBreaks(card: string): string {
  let isQuotedPrintable = false;
  let isContinued = false;
  let propertyCount = 0;
  return card.replace(/([^\r\n]*)(?:\r\n?|\n|$)/g, (_, line: string) => {
    if (!isContinued && !/^[ \t]/.test(line)) {
      assertWithinLimit('propertyCount', ++propertyCount, MAX_PROPERTY_COUNT);
      isQuotedPrintable = /^[^:]*quoted-printable/i.test(line);
    }
    isContinued = isQuotedPrintable && line.endsWith('=');
    return isContinued ? line.slice(0, -1) : `${line}\r\n`;
  });
}

/** The parser leaves a value encoded and escaped. */
function readComponents(property: VCard.Property): string[] {
  if (property.isEmpty()) return [];
  const [name, { encoding, type }] = property.toJSON();
  let value = property.valueOf();
  if (/quoted-printable/i.test(String([encoding, type]))) {
    value = value.replace(/(?:=[\dA-F]{2})+/gi, (run) =>
      decodeText(Uint8Array.from(run.slice(1).split('='), (code) => parseInt(code, 16))),
    );
  }
  return (STRUCTURED_PROPERTIES.includes(name) ? value.split(/(?<!\\);/) : [value]).map((component) =>
    component
      .replace(/\\([n,;:\\])/gi, (_, character: string) => (/n/i.test(character) ? '\n' : character))
      .trim(),
  );
}

function readCard({ data }: VCard): [heading: string, value: string][] {
  const readValues = (name: string) => [data[name] ?? []].flat().map(readComponents);
  const joinComponents = (components: (string | undefined)[], separator = ', ') =>
    components.filter(Boolean).join(separator);
  const [familyName, givenName, middleName] = readValues('n')[0] ?? [];
  const [company = '', ...departments] = readValues('org').flat();
  return [
    ['Name', readValues('fn')[0]?.[0] || joinComponents([givenName, middleName, familyName], ' ')],
    ['Company', company],
    ['Department', joinComponents(departments)],
    ...Object.keys(data)
      .filter((name) => name !== 'org' && !IGNORED_PROPERTY_PATTERN.test(name))
      .flatMap((name) => {
        const heading = HEADING_BY_PROPERTY.get(name) ?? capitalize(name.replace(/^x(?=[A-Z])/, ''));
        return readValues(name).map((components): [string, string] => [heading, joinComponents(components)]);
      }),
  ];
}

function parseCard(text: string, cardNumber: number): VCard {
  assertWithinLimit('cardLength', text.length, MAX_CARD_LENGTH);
  const unfoldedText = joinSoftBreaks(text);
  try {
    return new VCard().parse(unfoldedText);
  } catch (cause) {
    const userMessage = `Contact ${cardNumber} in this file is damaged. Export the contacts again.`;
    throw new AppError('vcard_malformed', `cardNumber ${cardNumber} is not a vCard`, userMessage, { cause });
  }
}

/** Reads vCard 2.1, 3.0 and 4.0. */
export async function readVcards(text: string, onProgress?: ProgressListener): Promise<Table> {
  const offsets: number[] = [];
  for (const { index } of text.matchAll(/^BEGIN:VCARD/gim))
    assertWithinLimit('cardCount', offsets.push(index), MAX_ROW_COUNT);
  const rows = new LabeledRows();
  const slicer = new TimeSlicer();
  for (const [cardIndex, offset] of offsets.entries()) {
    rows.addRow(readCard(parseCard(text.slice(offset, offsets[cardIndex + 1]), cardIndex + 1)));
    onProgress?.(offset / text.length);
    await slicer.yieldIfDue();
  }
  return rows.createTable('Contacts');
}
