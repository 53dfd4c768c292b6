/** Resolves packages to their source, as Metro does, so that Babel sees their worklets. */
const resolveReanimated = require('react-native-reanimated/jest/resolver');

function preferSource(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  const source = manifest['react-native'];
  return typeof source === 'string' ? { ...manifest, main: source } : manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, { ...options, packageFilter: preferSource });
