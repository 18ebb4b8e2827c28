import { type Client, type ClientContacts, getClientEmails, getClientPhones } from '../clients';
import { foldText, getNationalNumber, normalizePhone } from '../language';
import type { Product } from '../products';

export type ClientIdentity = Pick<Client, 'name' | 'company'> & ClientContacts;
type ProductIdentity = Pick<Product, 'name' | 'category' | 'area' | 'price' | 'attributes'>;

/** Completes the user-facing "Same ...". */
export type IdentityReason =
  'name and phone number' | 'name and e-mail address' | 'reference' | 'address' | 'name and price' | 'name';

/** Two records match on an equal `value`, unless both have one of the `qualifiers` and it differs. */
export interface IdentityKey {
  reason: IdentityReason;
  value: string;
  qualifiers: string[];
}

const foldValue = (value: string | string[] | null | undefined) => (value ? foldText(String(value)) : '');

/** `+44 7700 900123`, `0044 7700 900123`, `07700 900123` and `7700900123` share a form. */
export function getPhoneForms(phone: string): string[] {
  return [...new Set([getNationalNumber(phone), normalizePhone(phone).replace(/^[+0]+/, '')])].filter(
    Boolean,
  );
}

/** Sorted, so that `Chen, Maya` is `Maya Chen`. */
export function getNameKey(name: string): string {
  return foldText(name)
    .split(/[ ,.-]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
}

/** A shared phone number or e-mail address identifies nobody without the name: colleagues and families have one. */
function getClientKeys(client: ClientIdentity): IdentityKey[] {
  const name = getNameKey(client.name);
  const phones = getClientPhones(client).flatMap(getPhoneForms);
  const emails = getClientEmails(client).map((email) => email.toLowerCase());
  const createKey = (reason: IdentityReason, contact: string) => ({
    reason,
    value: `${name}|${contact}`,
    qualifiers: [],
  });
  return [
    ...phones.map((phone) => createKey('name and phone number', phone)),
    ...emails.map((email) => createKey('name and e-mail address', email)),
    { reason: 'name', value: name, qualifiers: [foldValue(client.company), [...phones, ...emails].join()] },
  ];
}

function getProductKeys({ attributes, ...product }: ProductIdentity): IdentityKey[] {
  const name = foldText(product.name);
  const reference = foldValue(attributes.sku || attributes.reference);
  const address = foldValue(attributes.address)
    .replace(/[ ,.#]+/g, ' ')
    .trim();
  const variants = foldValue(attributes.variants);
  const qualifiers = [reference, address, variants, foldValue(product.category), foldValue(product.area)];
  const keys: IdentityKey[] = [
    { reason: 'reference', value: reference, qualifiers: [variants] },
    // `Flat 1` and `Flat 2` can have one street address.
    {
      reason: 'address',
      value: address,
      qualifiers: [...qualifiers, name.match(/\d\w*|\b[a-z]$/g)?.join() ?? ''],
    },
    { reason: 'name and price', value: `${name}|${product.price}`, qualifiers },
    { reason: 'name', value: name, qualifiers },
  ];
  return keys.filter(({ value }) => value);
}

/** Strongest first. */
export function getIdentityKeys(record: ClientIdentity | ProductIdentity): IdentityKey[] {
  return 'attributes' in record ? getProductKeys(record) : getClientKeys(record);
}
