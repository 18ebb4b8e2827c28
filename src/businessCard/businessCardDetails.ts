import { emailSchema } from '@cuemark/domain';
import { z } from 'zod';

/** These limits keep the vCard small enough for a QR code that a phone camera can resolve. */
export const MAX_CARD_FIELD_LENGTHS = { name: 60, title: 80, company: 80, phone: 32, email: 100 };

const PHONE_PATTERN = /^\(?\+?(?:[\s().\/-]*\d){3,}\)?(?:\s*(?:x|ext\.?)\s*\d+)?$/i;

const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);

export const businessCardDetailsSchema = z.object({
  name: createTextSchema(MAX_CARD_FIELD_LENGTHS.name).min(1, 'Enter your name'),
  title: createTextSchema(MAX_CARD_FIELD_LENGTHS.title),
  company: createTextSchema(MAX_CARD_FIELD_LENGTHS.company),
  phone: createTextSchema(MAX_CARD_FIELD_LENGTHS.phone)
    // Numbers copied from a contacts app contain directional marks and non-breaking hyphens.
    .overwrite((phone) => phone.replace(/\p{Cf}/gu, '').replace(/\p{Pd}/gu, '-'))
    .refine(
      (phone) => phone === '' || PHONE_PATTERN.test(phone),
      'Enter a phone number like +1 555 010 0199',
    ),
  email: createTextSchema(MAX_CARD_FIELD_LENGTHS.email).refine(
    (email) => email === '' || emailSchema.safeParse(email).success,
    'Enter an e-mail address like name@example.com',
  ),
});

export type BusinessCardDetails = z.infer<typeof businessCardDetailsSchema>;
