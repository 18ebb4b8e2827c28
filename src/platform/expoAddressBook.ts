import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBook } from '../types';

export const expoAddressBook: AddressBook = {
  async readContacts() {
    if (!(await requestPermissionsAsync()).granted) return null;
    // iOS gives a contact's note only to apps with an entitlement from Apple.
    const { FULL_NAME, COMPANY, JOB_TITLE, PHONES, EMAILS, ADDRESSES } = ContactField;
    const contacts = await Contact.getAllDetails([
      FULL_NAME,
      COMPANY,
      JOB_TITLE,
      PHONES,
      EMAILS,
      ADDRESSES,
    ] as const);
    return contacts.map(({ id, fullName, company, jobTitle, phones, emails, addresses }) => ({
      id,
      name: fullName ?? '',
      company: company ?? '',
      jobTitle: jobTitle ?? '',
      phones: (phones ?? []).flatMap(({ number }) => number ?? []),
      emails: (emails ?? []).flatMap(({ address }) => address ?? []),
      addresses: (addresses ?? []).map(({ street, city, state, region, postcode, country }) =>
        [street, city, state || region, postcode, country].filter(Boolean).join(', '),
      ),
    }));
  },
};
