const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A crew's server may be a laptop on the venue's network. Android has no way to allow only local addresses.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] =
      'true';
    return mod;
  });
