const resolveModule = require('./jestResolver');

/**
 * Selects Firestore's browser build, which listens over WebChannel as a phone does. The Node build uses gRPC,
 * where the emulator sometimes interleaves two messages and the SDK then backs off for a minute.
 */
module.exports = (request, options) =>
  resolveModule(
    request,
    request === '@firebase/firestore' ? { ...options, conditions: ['browser', 'require'] } : options,
  );
