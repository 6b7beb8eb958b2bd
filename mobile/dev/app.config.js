const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: './icon.png',
  platforms: ['ios', 'android', 'web'],
  // Expo resolves a relative favicon path against the working directory.
  web: { favicon: require.resolve('./icon.png') },
};
