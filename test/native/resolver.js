const resolveAsMetro = require('@react-native/jest-preset/jest/resolver');

const ON_NODE = ['node', 'require', 'default'];
const APP_CODE = /^(?!.*node_modules)|node_modules\/(@?react|@shopify|@sentry)/;

// Firestore's React Native build has no transport under Jest, and the Admin SDK
// that seeds the emulators is Node's. Auth keeps its React Native build. The
// Node builds of nanoid and of Sentry's core need no compiling.
module.exports = (request, options) => {
  if (request === '@firebase/auth') {
    return resolveAsMetro(request, options);
  }
  return /firebase|^nanoid|^@sentry\/(?!react-native)/.test(request) ||
    !APP_CODE.test(options.basedir)
    ? options.defaultResolver(request, { ...options, conditions: ON_NODE })
    : resolveAsMetro(request, options);
};
