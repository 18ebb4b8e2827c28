import type { Request } from 'firebase-functions/https';
import ipaddr from 'ipaddr.js';

/** The largest prefix that one subscriber commonly holds. */
const IPV6_PREFIX_LENGTH = 48;

/** An IPv4 address, or the prefix of an IPv6 address. */
export function getNetworkKey(ipAddress: string): string {
  const address = ipaddr.process(ipAddress);
  return String(
    address.kind() === 'ipv4'
      ? address
      : ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`),
  );
}

/**
 * Google's front end appends the caller's address; earlier entries are the caller's own text. Null on the
 * emulator, which has no front end.
 */
export function getCallerNetworkKey(request: Pick<Request, 'headers'>): string | null {
  const ipAddress = request.headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return ipAddress ? getNetworkKey(ipAddress) : null;
}
