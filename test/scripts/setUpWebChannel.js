// What Firestore's browser build needs in Node; webChannelResolver.js selects that build.
globalThis.XMLHttpRequest = require('xhr2');

const nativeFetch = globalThis.fetch;
globalThis.fetch = async (resource, options) => {
  const { hostname, pathname } = new URL(resource.url ?? resource);
  // WebChannel probes www.google.com when its connection fails.
  if (!['127.0.0.1', 'localhost'].includes(hostname))
    throw new TypeError(`hostname ${hostname} is not loopback`);
  // The emulator closes these connections unannounced, which would fail the next request on them.
  if (pathname.endsWith('/channel')) resource.headers.set('Connection', 'close');
  return nativeFetch(resource, options);
};
