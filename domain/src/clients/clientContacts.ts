import { deduplicateNames } from '../fields';
import { getNationalNumber } from '../language';
import type { Client } from './client';

export type ClientContacts = Pick<Client, 'phone' | 'email'> &
  Partial<Pick<Client, 'otherPhones' | 'otherEmails'>>;

/** The main one first. */
export const getClientPhones = ({ phone, otherPhones = [] }: ClientContacts) =>
  phone ? [phone, ...otherPhones] : otherPhones;

/** The main one first. */
export const getClientEmails = ({ email, otherEmails = [] }: ClientContacts) =>
  email ? [email, ...otherEmails] : otherEmails;

/** Keeps the first spelling of each number. Another extension is another number. */
export function deduplicatePhones(phones: string[]): string[] {
  if (phones.length < 2) return phones;
  const keys = phones.map(
    (phone) => `${getNationalNumber(phone)}#${/[a-z#]\D*(\d+)$/i.exec(phone)?.[1] ?? ''}`,
  );
  return phones.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

export const deduplicateEmails = (emails: string[]) =>
  emails.length < 2 ? emails : deduplicateNames(emails);
