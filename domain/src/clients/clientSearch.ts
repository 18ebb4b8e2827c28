import type { Client } from './client';

/** What a search of clients or of the pool reads, most distinctive first. */
export function getClientSearchTexts(client: Client): (string | string[] | null)[] {
  const {
    name,
    phone,
    email,
    company,
    otherPhones,
    otherEmails,
    preferredAreas,
    customFields,
    needs,
    notes,
  } = client;
  return [
    name,
    phone,
    email,
    company,
    otherPhones,
    otherEmails,
    preferredAreas,
    ...Object.values(customFields),
    needs,
    notes,
  ];
}
