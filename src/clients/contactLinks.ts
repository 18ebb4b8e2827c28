import { normalizePhone } from '@cuemark/domain';

export function createPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  return `${scheme}:${normalizePhone(phone)}`;
}

/** Encoded, so that a stored address cannot add recipients or other parameters. */
export function createEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
