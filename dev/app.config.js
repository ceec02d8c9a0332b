const { expo } = require('../app.json');

// Paths in app.json are relative to the repository root, one directory up.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  web: { favicon: rootConfig.icon },
};
