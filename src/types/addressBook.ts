export interface AddressBookContact {
  id: string;
  name: string;
  company: string;
  jobTitle: string;
  phones: string[];
  emails: string[];
  addresses: string[];
}

export interface AddressBook {
  /** Asks for the permission if necessary. Resolves to null when it is denied. */
  readContacts(): Promise<AddressBookContact[] | null>;
}
