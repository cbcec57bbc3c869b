require('tsx/cjs');

const rootConfig = require('../app.config.ts').default;

// Config plugins and the icon apply to native builds, which are made from the root project.
module.exports = {
  ...rootConfig,
  icon: undefined,
  plugins: [],
  platforms: [...rootConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
