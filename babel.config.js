module.exports = {
  // nativewind/babel adds the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { cwd: 'packagejson', alias: { '@': './src' } }],
  ],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
