import { emailInputSchema, phoneInputSchema } from '@cuemark/domain';
import { z } from 'zod';

/** These limits keep the vCard small enough for a QR code that a phone camera can resolve. */
export const MAX_CARD_FIELD_LENGTHS = { name: 60, title: 80, company: 80, phone: 32, email: 100 };

const createTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);

export const businessCardDetailsSchema = z.object({
  name: createTextSchema(MAX_CARD_FIELD_LENGTHS.name).min(1, 'Enter your name'),
  title: createTextSchema(MAX_CARD_FIELD_LENGTHS.title),
  company: createTextSchema(MAX_CARD_FIELD_LENGTHS.company),
  phone: phoneInputSchema.pipe(createTextSchema(MAX_CARD_FIELD_LENGTHS.phone)),
  email: emailInputSchema.pipe(createTextSchema(MAX_CARD_FIELD_LENGTHS.email)),
});

export type BusinessCardDetails = z.infer<typeof businessCardDetailsSchema>;
