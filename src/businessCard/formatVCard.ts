import type { BusinessCardDetails } from './businessCardDetails';

/** Escapes a text value as RFC 2426 section 4 requires. */
function escapeValue(value: string): string {
  return value.replace(/[\\,;]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

/** Treats the last word as the family name; `FN` carries the name exactly as typed. */
function formatStructuredName(name: string): string {
  const words = name.split(/\s+/).map(escapeValue);
  const familyName = words.length > 1 ? words.pop() : '';
  return `${familyName};${words.join(' ')};;;`;
}

/** Formats a vCard 3.0. Line folding is optional there and would only enlarge the QR code. */
export function formatVCard({ name, title, company, phone, email }: BusinessCardDetails): string {
  const optionalProperties = {
    ORG: company,
    TITLE: title,
    'TEL;TYPE=WORK,VOICE': phone,
    'EMAIL;TYPE=INTERNET': email,
  };
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${formatStructuredName(name)}`,
    `FN:${escapeValue(name)}`,
    ...Object.entries(optionalProperties)
      .filter(([, value]) => value !== '')
      .map(([property, value]) => `${property}:${escapeValue(value)}`),
    'END:VCARD',
  ];
  return lines.map((line) => `${line}\r\n`).join('');
}
