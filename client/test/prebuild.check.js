// Generates both native projects in a temporary folder, which takes no platform SDK, and reads them.
const { execFileSync } = require('node:child_process');
const {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const plist = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');
const { dependencies } = require('../package.json');

const client = join(__dirname, '..');
const modules = join(client, '../node_modules');
const project = mkdtempSync(join(tmpdir(), 'crew-prebuild-'));

const read = (path) => readFileSync(join(project, path), 'utf8');
const readPlist = (path) => plist.parse(read(path));
const nameOf = (element) => element.$['android:name'];
const readManifest = (root) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(join(root, 'src/main/AndroidManifest.xml'));

beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'plugins', 'src/assets']) {
    cpSync(join(client, path), join(project, path), { recursive: true });
  }
  symlinkSync(modules, join(project, 'node_modules'), 'junction');
  const template = join(modules, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: 'pipe',
    },
  );
}, 300_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('Android', () => {
  let app;
  beforeAll(async () => void (app = await readManifest(join(project, 'android/app'))));

  test('holds only the permissions it uses, counting those that its packages bring', async () => {
    const libraries = Object.keys(dependencies)
      .map((name) => join(modules, name, 'android'))
      .filter((root) => existsSync(join(root, 'src/main/AndroidManifest.xml')));
    const manifests = [app, ...(await Promise.all(libraries.map(readManifest)))];
    const declared = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const held = new Set(declared.map(nameOf).filter((name) => !removed.includes(name)));

    expect([...held].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      // From Android 14, the one above starts out refused, and a reminder may then be an hour late.
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('takes shares of any type, one or several, and the app’s links', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(app);
    const filters = activity['intent-filter'].map(({ action, data = [] }) => [
      nameOf(action[0]),
      data.map(({ $ }) => $),
    ]);

    expect(Object.fromEntries(filters)).toEqual({
      'android.intent.action.MAIN': [],
      'android.intent.action.VIEW': [{ 'android:scheme': 'crewmanager' }],
      'android.intent.action.SEND': [{ 'android:mimeType': '*/*' }],
      'android.intent.action.SEND_MULTIPLE': [{ 'android:mimeType': '*/*' }],
    });
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });

  test('hides a text attachment’s type before the share module reads it', () => {
    const activity = read('android/app/src/main/java/app/crewmanager/MainActivity.kt');
    const module = 'node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent/';

    expect(activity).toMatch(/prepareLaunchShare\(savedInstanceState\)[^}]*super\.onCreate/);
    expect(activity).toContain(read('plugins/share-in/MainActivity.members.kt'));
    expect(activity).toContain('import expo.modules.shareintent.ExpoShareIntentSingleton');
    // What the correction relies on, in case the module is upgraded.
    expect(read(`${module}ExpoShareIntentModule.kt`)).toContain(
      'if (intent.type!!.startsWith("text/plain"))',
    );
    expect(read(`${module}ExpoShareIntentSingleton.kt`)).toContain('var intent: Intent?');
  });

  test('reaches a plain-HTTP server, stays out of backups and has its pictures', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(app).$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
    });
    const pictures = (folder) => readdirSync(join(project, 'android/app/src/main/res', folder));
    expect(pictures('mipmap-xhdpi')).toContain('ic_launcher_foreground.webp');
    expect(pictures('drawable-xhdpi')).toEqual(['notification_icon.png', 'splashscreen_logo.png']);
  });
});

describe('iOS', () => {
  const GROUPS = { 'com.apple.security.application-groups': ['group.app.crewmanager'] };

  test('asks for only what it uses, in its own words, and has no remote push', () => {
    const info = readPlist('ios/CrewManager/Info.plist');
    const usage = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

    expect(usage.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of usage) expect(info[key]).not.toContain('$(PRODUCT_NAME)');
    // Expo adds `fetch` to any app that has expo-task-manager.
    expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
    expect(readPlist('ios/CrewManager/CrewManager.entitlements')).toEqual(GROUPS);
  });

  test('has the scene life cycle, which still hands on the link that a share opens it with', () => {
    const { UISceneConfigurations } = readPlist('ios/CrewManager/Info.plist').UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const app = read('ios/CrewManager/AppDelegate.swift');
    const scene = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');

    expect(scene).toContain(`@objc(${UISceneDelegateClassName})`);
    expect(app).toContain('ExpoReactNativeFactoryProvider');
    expect(app).not.toContain('startReactNative');
    // A link that starts the app, and one that reaches it while it runs.
    expect(scene).toMatch(/launchOptions: Self\.launchOptions\(\s*url: connectionOptions\.urlContexts/);
    expect(scene).toMatch(/openURLContexts[^}]*forwarder\.open\(url:/);
    expect(app).toContain('RCTLinkingManager.application(app, open: url');
  });

  test('links the module that dismisses stray modals', () => {
    const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'];
    const linked = JSON.parse(execFileSync(process.execPath, args, { cwd: client })).modules;

    expect(linked.find(({ packageName }) => packageName === 'stray-modals')).toMatchObject({
      pods: [{ podName: 'StrayModals' }],
      modules: [{ class: 'StrayModalsModule' }],
    });
  });

  test('has a share extension for data of any type, run by the app’s own controller', () => {
    const { NSExtension, AppGroupIdentifier } = readPlist('ios/CrewManagerShare/ShareExtension-Info.plist');

    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatch(
      /UTI-CONFORMS-TO "public\.data"\)\.@count > 0/,
    );
    expect(AppGroupIdentifier).toBe('group.app.crewmanager');
    expect(readPlist('ios/CrewManagerShare/ShareExtension.entitlements')).toEqual(GROUPS);
    expect(read('ios/CrewManagerShare/ShareViewController.swift')).toBe(
      read('plugins/share-in/ShareViewController.swift').replace('<SCHEME>', 'crewmanager'),
    );
  });

  test('runs on tablets, opens the app’s links, reaches a local server and has its pictures', () => {
    const info = readPlist('ios/CrewManager/Info.plist');

    expect(read('ios/CrewManager.xcodeproj/project.pbxproj')).not.toMatch(
      /TARGETED_DEVICE_FAMILY = (?!"1,2")/,
    );
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('crewmanager');
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    expect(read('ios/CrewManager/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
    expect(read('ios/CrewManager/Images.xcassets/SplashScreenLogo.imageset/Contents.json')).toContain('.png');
  });
});
