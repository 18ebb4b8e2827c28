import { type Client, foldText, getNationalNumber, normalizePhone, type Product } from '@cuemark/domain';

/** Two records are duplicates when they share an entry. `kind` is user-facing. */
type DuplicateKey = [kind: string, value: string];

/** `+44 7700 900123`, `0044 7700 900123`, `07700 900123` and `7700900123` share a form. */
function getPhoneForms(phone: string): string[] {
  return [normalizePhone(phone).replace(/^[+0]+/, ''), getNationalNumber(phone)].filter(Boolean);
}

const joinNormalized = (...parts: unknown[]) => foldText(parts.join('|'));

function getClientKeys({ name, company, phone, email }: Client): DuplicateKey[] {
  const keys = (phone ? getPhoneForms(phone) : []).map((form): DuplicateKey => ['phone number', form]);
  if (email) keys.push(['e-mail address', email.toLowerCase()]);
  return keys.length > 0 ? keys : [['name', joinNormalized(name, company)]];
}

function getProductKeys({ name, category, area, price, attributes }: Product): DuplicateKey[] {
  const reference = attributes.sku ?? attributes.reference;
  return [
    reference
      ? ['reference', joinNormalized(reference, attributes.variants)]
      : ['details', joinNormalized(name, category, area, price, attributes.address, attributes.variants)],
  ];
}

export function getDuplicateKeys(record: Client | Product): DuplicateKey[] {
  return 'needs' in record ? getClientKeys(record) : getProductKeys(record);
}
