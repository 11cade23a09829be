const { android, extra, ios, name, scheme, slug, version } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single' },
  extra,
};
