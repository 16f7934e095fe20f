const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's settings, for the release's project or the dev entry's. */
module.exports = project => {
  const config = getDefaultConfig(project);
  config.resolver.assetExts.push('woff2');
  // A module runs when it is first used. One that must run anyway takes a bare `import`.
  // The exports also turn live bindings off, which would run every default import at once.
  config.transformer.getTransformOptions = async (_, { platform }) => ({
    transform: {
      experimentalImportSupport: true,
      inlineRequires: platform === 'web',
    },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, '..', 'global.css'),
    inlineRem: 16,
  });
};
