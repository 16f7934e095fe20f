import release from '../app.config.js';

// The release's settings, less those of the phones' builds.
const { name, slug, scheme, userInterfaceStyle, experiments, web } = release;

export default {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  web,
  extra: {},
};
