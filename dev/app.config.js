import release from '../app.config.js';

// The release's settings, less those that name files beside it.
const { name, slug, scheme, userInterfaceStyle, experiments } = release;

export default {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  extra: {},
};
