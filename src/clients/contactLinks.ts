/** The digits that are dialled, after a plus for an international number and without an extension. */
export function normalizePhone(phone: string): string {
  const [number = ''] = phone.split(/[a-z#]/i);
  // The trunk prefix in `+44 (0)20 ...` is not dialled.
  return number.includes('+') ? `+${number.replace(/\(0\)|\D/g, '')}` : number.replace(/\D/g, '');
}

export function createPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  return `${scheme}:${normalizePhone(phone)}`;
}

/** Encoded, so that a stored address cannot add recipients or other parameters. */
export function createEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
