const appConfig = require('../app.config');

// Native configuration applies to builds only, and its paths are relative to the repository root.
const { name, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
  name: `${name} Dev`,
  slug: `${appConfig.slug}-dev`,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
};
