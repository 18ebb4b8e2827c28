import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const PHONE_MESSAGE = 'Enter a phone number like +1 202 555 0143';
const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com';

const PHONE_PATTERN = /^\(?\+?(?:[\s()./-]*\d){3,20}\)?(?:\s*(?:x|ext\.?|#)\s*\d{1,6})?$/i;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(?:\.[^\s@,;<>.]+)+$/;

/** Contact apps add direction marks and typographic hyphens; CJK keyboards type full-width characters. */
const cleanContactDetail = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim();

const createDetailSchema = (pattern: RegExp, message: string) =>
  z
    .string()
    .overwrite(cleanContactDetail)
    .refine((text) => text === '' || pattern.test(text), message);

/** A typed phone number, or empty text. */
export const phoneInputSchema = createDetailSchema(PHONE_PATTERN, PHONE_MESSAGE);

/** A typed e-mail address in any script, or empty text. */
export const emailInputSchema = createDetailSchema(EMAIL_PATTERN, EMAIL_MESSAGE);

/** An account's address: in lower case, and ASCII so that any mail server delivers to it. */
export const emailSchema = z
  .string()
  .overwrite(cleanContactDetail)
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE).max(MAX_EMAIL_LENGTH, 'This address is too long'));

/** The digits that are dialled, after a plus for an international number and without an extension. */
export function normalizePhone(phone: string): string {
  const [number = ''] = phone.split(/[a-z#]/i);
  // The trunk prefix in `+44 (0)20 ...` is not dialled.
  return number.includes('+') ? `+${number.replace(/\(0\)|\D/g, '')}` : number.replace(/\D/g, '');
}

let callingCodes: Set<string> | undefined;

/** No calling code is the prefix of another. Parsing the whole number would also find its country, slowly. */
function removeCallingCode(digits: string): string {
  const codes = (callingCodes ??= new Set(getCountries().map((country) => getCountryCallingCode(country))));
  return digits.slice([1, 2, 3].find((length) => codes.has(digits.slice(0, length))));
}

/** `+44 7700 900123`, `0044 7700 900123` and `07700 900123` all give `7700900123`. */
export function getNationalNumber(phone: string): string {
  const number = normalizePhone(phone).replace(/^00/, '+');
  const nationalNumber = number.startsWith('+') ? removeCallingCode(number.slice(1)) : null;
  // North American numbers are also written with their trunk prefix 1.
  return (nationalNumber ?? number.replace(/^1(?=\d{10}$)/, '')).replace(/^[+0]+/, '');
}
