// What Firestore's browser build needs in Node; webChannelResolver.js selects that build.
globalThis.XMLHttpRequest = require('xhr2');

/**
 * A request fails on a pooled connection that its server has just closed. The Firestore emulator closes a channel's
 * connection unannounced, and the other emulators close an idle one after 5 s.
 */
const needsOwnConnection = ({ host, pathname }) =>
  pathname.endsWith('/channel') ||
  [process.env.FIREBASE_AUTH_EMULATOR_HOST, process.env.FUNCTIONS_EMULATOR_HOST].includes(host);

const nativeFetch = globalThis.fetch;
globalThis.fetch = async (resource, options) => {
  const url = new URL(resource.url ?? resource);
  // WebChannel probes www.google.com when its connection fails.
  if (!['127.0.0.1', 'localhost'].includes(url.hostname))
    throw new TypeError(`hostname ${url.hostname} is not loopback`);
  const headers = new Headers(options?.headers ?? resource.headers);
  if (needsOwnConnection(url)) headers.set('Connection', 'close');
  return nativeFetch(resource, { ...options, headers });
};
