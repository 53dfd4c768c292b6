/** Metro settings shared by the phone bundles and the browser preview. */
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// NativeWind's transformer has no cache key, so Metro would reuse output of other settings.
const cacheVersion = ['babel.config.js', 'metro.config.js', 'package-lock.json']
  .reduce(
    (hash, name) => hash.update(readFileSync(path.join(__dirname, name))),
    createHash('sha1'),
  )
  .digest('hex');

const rootPattern = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  cacheVersion,
  resolver: {
    blockList: [new RegExp(`^${rootPattern}.(server|var)\\W`)],
  },
  // A relative path keeps the shared cache valid for a second checkout.
  transformer: {
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
