const path = require('node:path');
const { getConfig } = require('expo/config');

/** The native project is built from the root config; this one only serves the dev entry to it. */
module.exports = ({ projectRoot }) => {
  const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.dirname(projectRoot), {
    skipPlugins: true,
  }).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: path.join(projectRoot, '../assets/icon.png') },
  };
};
