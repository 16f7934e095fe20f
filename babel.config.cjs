module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind' }],
    'nativewind/babel',
  ],
  plugins: [require.resolve('./build/directImports.cjs')],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
