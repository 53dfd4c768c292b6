const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(require('./metro.base.config'), {
  input: './global.css',
  inlineRem: 16,
});
