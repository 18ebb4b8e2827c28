export const ContactField = {
  FULL_NAME: 'fullName',
  COMPANY: 'company',
  JOB_TITLE: 'jobTitle',
  NOTE: 'note',
  PHONES: 'phones',
  EMAILS: 'emails',
  ADDRESSES: 'addresses',
};

export const contactsState = { isAllowed: true, isGranted: false, contacts: [] };

export async function requestPermissionsAsync() {
  contactsState.isGranted = contactsState.isAllowed;
  return { granted: contactsState.isGranted, status: contactsState.isGranted ? 'granted' : 'denied' };
}

export const Contact = {
  /** Returns only `fields`. Fails without the permission and, as on iOS, for the note. */
  async getAllDetails(fields: string[]) {
    if (!contactsState.isGranted || fields.includes('note'))
      throw new Error('Missing permission or entitlement');
    return contactsState.contacts.map((contact) =>
      Object.fromEntries(['id', ...fields].map((field) => [field, contact[field] ?? null])),
    );
  },
};
