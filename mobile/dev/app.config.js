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
  web: { favicon: './icon.png' },
};
