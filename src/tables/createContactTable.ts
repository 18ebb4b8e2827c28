import type { AddressBookContact } from '../types';
import { LabeledRows } from './LabeledRows';
import type { Table } from './table';

export function createContactTable(contacts: readonly AddressBookContact[]): Table {
  const rows = new LabeledRows();
  for (const { name, company, jobTitle, phones, emails, addresses } of contacts) {
    rows.addRow([
      ['Name', name],
      ['Phone', phones.join('\n')],
      ['E-mail', emails.join('\n')],
      ['Company', company],
      ['Job title', jobTitle],
      ['Address', addresses.join('\n')],
    ]);
  }
  return rows.createTable('Contacts');
}
