// The device behind the stand-ins for native modules: what tests set up, and what they read back.
const fresh = () => ({
  /** The permissions that the person will refuse: calendar, notifications, photos or camera. */
  refusing: [],
  /** Each permission asked for so far, and whether it was granted. */
  granted: {},
  events: new Map(),
  notifications: new Map(),
  /** Notifications that wait for their time, by identifier. */
  scheduled: new Map(),
  /** Those that Android still lists after a force stop has cancelled their alarms. */
  withoutAlarm: new Set(),
  /** The background tasks that the system has been asked to run, with their options. */
  registeredTasks: new Map(),
  /** What the messaging app was opened with. */
  texts: [],
  canText: true,
  isLocked: false,
  awakeTags: new Set(),
  soundsPlayed: 0,
  /** What the next picker returns. */
  picked: [],
  /** The URIs of the files handed to the share sheet. */
  handedOver: [],
  /** The pages handed to the print dialog. */
  printed: [],
  badge: 0,
  /** What iOS has presented over the app, bottom first. */
  presented: [],
  underWay: undefined,
});

const device = {
  ...fresh(),
  reset: () => Object.assign(device, fresh()),
  /** Defined as the bundle loads, so a reset keeps them. */
  definedTasks: new Map(),
  /** The link that started the app. */
  initialLink: null,
  /** What expo-share-intent's native side holds until it is asked. */
  heldShare: undefined,
  signals: new (require('node:events'))(),
  listen(name, listener) {
    device.signals.on(name, listener);
    return { remove: () => void device.signals.off(name, listener) };
  },

  permission(name) {
    const granted = device.granted[name];
    const status = granted === undefined ? 'undetermined' : granted ? 'granted' : 'denied';
    // Android lets an app ask a second time.
    const canAskAgain = granted === undefined || require('react-native').Platform.OS === 'android';
    return { status, granted: granted === true, canAskAgain };
  },
  ask(name) {
    device.granted[name] ??= !device.refusing.includes(name);
    return device.permission(name);
  },
};

module.exports = { device };
