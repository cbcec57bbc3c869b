require('tsx/cjs');

const rootConfig = require('../app.config.ts').default;

// Config plugins and the icons apply to native builds, which are made from the root project.
module.exports = {
  ...rootConfig,
  icon: undefined,
  android: { ...rootConfig.android, adaptiveIcon: undefined },
  plugins: [],
  platforms: [...rootConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
