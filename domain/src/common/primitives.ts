import { z } from 'zod';

/** Identifiers become path segments on disk and in Firestore, so the alphabet excludes separators. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** Milliseconds from the start of a recording. */
export const offsetMsSchema = z.int().nonnegative();

/** `YYYY-MM-DD`: the same day in every time zone. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** A non-negative decimal amount in plain notation, such as `350000.50`. */
export const decimalSchema = z.string().regex(/^\d{1,15}(\.\d{1,4})?$/);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** An IANA name, such as `Europe/Berlin`. */
export const timeZoneSchema = z.string().min(1).max(64);

export const MAX_RECORD_NOTES_LENGTH = 20_000;
/** Free text on a client or product, which matching does not read. */
export const recordNotesSchema = z.string().max(MAX_RECORD_NOTES_LENGTH).default('');

export const MAX_NAME_LENGTH = 200;
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const shortTextSchema = z.string().max(MAX_NAME_LENGTH);
