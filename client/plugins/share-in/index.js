// Corrects what expo-share-intent generates, so that every attachment arrives as a file.
const { existsSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withFinalizedMod, withMainActivity, withPlugins } = require('expo/config-plugins');

const CONTROLLER = 'ShareViewController.swift';
const SUPER_ON_CREATE = 'super.onCreate(null)';

/** @type {(name: string) => string} */
const source = (name) => readFileSync(join(__dirname, name), 'utf8');

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidShares = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('prepareShare')) return mod;
    if (!contents.includes(SUPER_ON_CREATE))
      throw new Error(`MainActivity no longer calls ${SUPER_ON_CREATE}.`);
    mod.modResults.contents = contents
      .replace(
        /^import /m,
        'import android.content.Intent\nimport expo.modules.shareintent.ExpoShareIntentSingleton\n$&',
      )
      .replace(SUPER_ON_CREATE, 'prepareLaunchShare(savedInstanceState)\n    $&')
      .replace(/}\s*$/, () => `\n${source('MainActivity.members.kt')}}\n`);
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withIosShares = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const root = mod.modRequest.platformProjectRoot;
      const generated = readdirSync(root)
        .map((folder) => join(root, folder, CONTROLLER))
        .find(existsSync);
      if (!generated) throw new Error(`expo-share-intent no longer generates ${CONTROLLER}.`);
      writeFileSync(generated, source(CONTROLLER).replace('<SCHEME>', mod.scheme));
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withAndroidShares, withIosShares]);
