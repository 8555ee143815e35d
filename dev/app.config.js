// `expo start` has no option for an entry file, so dev/ is a second project root.
const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle } = exp;

module.exports = { name, slug, scheme, version, userInterfaceStyle };
