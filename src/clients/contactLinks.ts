import { normalizePhone } from '@cuemark/domain';

export function createPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
  return `${scheme}:${normalizePhone(phone)}`;
}

/** Encoded, so that a stored address cannot add recipients or other parameters. */
export function createEmailUrl(email: string, content?: { subject: string; body: string }): string {
  const url = `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
  if (!content) return url;
  // RFC 6068 requires CRLF line breaks.
  const body = content.body.replace(/\r?\n/g, '\r\n');
  return `${url}?subject=${encodeURIComponent(content.subject)}&body=${encodeURIComponent(body)}`;
}

/** Messages on iOS takes `&` where RFC 5724 has `?`. */
export function createSmsUrl(phone: string, body: string, platform: string): string {
  return `${createPhoneUrl('sms', phone)}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}
