import type { AddressBook } from '../src/types';

const CONTACTS = [
  { name: 'Amara Okafor', company: 'Harbour Lettings', phones: ['+1 202 555 0171', '+1 202 555 0172'] },
  { name: 'Jonas Lindqvist', jobTitle: 'Surveyor', emails: ['jonas@example.com'] },
  { name: 'Mum', phones: ['+1 202 555 0173'] },
  { name: '', company: 'Northgate Plumbing', phones: ['+1 202 555 0174'] },
];

/** A browser has no address book. */
export class FakeAddressBook implements AddressBook {
  async readContacts() {
    const blankContact = { company: '', jobTitle: '', phones: [], emails: [], addresses: [] };
    return CONTACTS.map((contact, index) => ({ id: String(index), ...blankContact, ...contact }));
  }
}
