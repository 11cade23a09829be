module.exports = {
  name: 'Levelbook',
  slug: 'levelbook',
  scheme: 'levelbook',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.levelbook', supportsTablet: true },
  android: { package: 'app.levelbook', allowBackup: false },
};
