// Stand-ins for the modules that reach the device, written from each library's native source.
jest.mock('expo-linking', () => {
  const { device } = require('./device');
  return {
    ...jest.requireActual('expo-linking'),
    getInitialURL: async () => device.initialLink,
    addEventListener: device.listen,
  };
});

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo, executionEnvironment: 'bare' },
}));

jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
  const { device } = require('./device');
  return {
    addListener: device.listen,
    clearShareIntent: () => void (device.heldShare = undefined),
    async getShareIntent() {
      if (device.heldShare) device.signals.emit('onChange', { value: device.heldShare });
    },
  };
});

jest.mock('expo-notifications', () => {
  const { device } = require('./device');
  const onAndroid = require('react-native').Platform.OS === 'android';
  return {
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    async getPermissionsAsync() {
      const permission = device.permission('notifications');
      // Android 13 and later say "denied" before the question has been put.
      return onAndroid && !permission.granted ? { ...permission, status: 'denied' } : permission;
    },
    requestPermissionsAsync: async () => device.ask('notifications'),
    addNotificationResponseReceivedListener: (listener) => device.listen('notification-tap', listener),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    async scheduleNotificationAsync(request) {
      const { identifier, trigger } = request;
      if (trigger.type !== 'date') return void device.notifications.set(identifier, { request });
      if (!onAndroid && trigger.date <= Date.now()) throw new Error('time interval must be greater than 0');
      device.scheduled.set(identifier, request);
      device.withoutAlarm.delete(identifier);
    },
    // The trigger comes back in another shape on each platform, so it is left out.
    getAllScheduledNotificationsAsync: async () =>
      [...device.scheduled.values()].map(({ identifier, content }) => ({ identifier, content })),
    cancelScheduledNotificationAsync: async (id) => void device.scheduled.delete(id),
    getPresentedNotificationsAsync: async () => [...device.notifications.values()],
    dismissNotificationAsync: async (id) => void device.notifications.delete(id),
    async setBadgeCountAsync(count) {
      if (onAndroid && count === 0) device.notifications.clear();
      else device.badge = count;
      return true;
    },
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: (name, run) => void require('./device').device.definedTasks.set(name, run),
}));

jest.mock('expo-background-task', () => {
  const { device } = require('./device');
  return {
    ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
    async registerTaskAsync(name, options) {
      if (!device.definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
      if (!device.registeredTasks.has(name)) device.registeredTasks.set(name, options);
    },
    unregisterTaskAsync: async (name) => void device.registeredTasks.delete(name),
  };
});

jest.mock('expo-sms', () => {
  const { device } = require('./device');
  return {
    isAvailableAsync: async () => device.canText,
    async sendSMSAsync(numbers, text) {
      if (!device.canText) throw new Error('SMS service not available');
      await require('./ios-presenting').showSystemSheet('Messages');
      device.texts.push({ numbers, text });
      return { result: 'unknown' };
    },
  };
});

jest.mock('expo-keep-awake', () => {
  const { device } = require('./device');
  return {
    activateKeepAwakeAsync: async (tag) => void device.awakeTags.add(tag),
    deactivateKeepAwake: async (tag) => void device.awakeTags.delete(tag),
  };
});

jest.mock('expo-audio', () => {
  const { device } = require('./device');
  // A player that has reached its end stays there, and is silent until it is wound back.
  let isAtEnd = false;
  const player = {
    seekTo: async (seconds) => void (isAtEnd = seconds > 0),
    play() {
      if (!isAtEnd) device.soundsPlayed += 1;
      isAtEnd = true;
    },
  };
  return { useAudioPlayer: () => player, setAudioModeAsync: async () => undefined };
});

jest.mock('expo-calendar', () => {
  const { device } = require('./device');
  const onAndroid = require('react-native').Platform.OS === 'android';
  const eventWith = (id) => ({
    id,
    update: async (details) => void Object.assign(device.events.get(id), details),
    delete: async () => void device.events.delete(id),
  });
  const calendar = (title, traits) => ({
    ...traits,
    async createEvent(details) {
      const id = require('node:crypto').randomUUID();
      device.events.set(id, { ...details, calendar: title });
      return eventWith(id);
    },
  });
  const main = calendar('Main', { allowsModifications: true, isPrimary: true });
  return {
    getCalendarPermissions: async () => device.permission('calendar'),
    requestCalendarPermissions: async () => device.ask('calendar'),
    getDefaultCalendarSync: () => main,
    getCalendars: async () => [calendar('Holidays', { allowsModifications: false }), main],
    listEvents: async (calendarIds, from, to) =>
      [...device.events]
        .filter(
          ([, event]) => calendarIds.includes(event.calendar) && event.startDate < to && event.endDate > from,
        )
        .map(([id]) => eventWith(id)),
    ExpoCalendarEvent: {
      async get(id) {
        // On iOS it takes an identifier of another kind than an event's `id`.
        if (!onAndroid || !device.events.has(id)) throw new Error('Event not found');
        return eventWith(id);
      },
    },
  };
});

jest.mock('expo-calendar/legacy', () => ({
  async getEventAsync(id) {
    const event = require('./device').device.events.get(id);
    if (!event) throw new Error('Event not found');
    return { id, calendarId: event.calendar, startDate: event.startDate.toISOString() };
  },
}));

jest.mock('expo-image-picker', () => {
  const { device } = require('./device');
  const { File } = require('expo-file-system');
  const onAndroid = require('react-native').Platform.OS === 'android';
  async function launch() {
    await require('./ios-presenting').showSystemSheet('Photos');
    return { canceled: false, assets: device.picked };
  }
  function asJpeg(asset) {
    if (asset.mimeType !== 'image/heic') return asset;
    const copy = new File(`${asset.uri}.jpg`);
    copy.write(new File(asset.uri).bytesSync());
    return { uri: copy.uri, fileName: asset.fileName.replace(/heic$/i, 'jpg'), mimeType: 'image/jpeg' };
  }
  return {
    ...jest.requireActual('expo-image-picker'),
    getMediaLibraryPermissionsAsync: async () => device.permission('photos'),
    requestMediaLibraryPermissionsAsync: async () => device.ask('photos'),
    getCameraPermissionsAsync: async () => device.permission('camera'),
    requestCameraPermissionsAsync: async () => device.ask('camera'),
    // iOS gives a photo as the library holds it, whatever the quality, unless it is asked for a compatible one.
    async launchImageLibraryAsync({ preferredAssetRepresentationMode }) {
      const { assets } = await launch();
      const converts = !onAndroid && preferredAssetRepresentationMode === 'compatible';
      return { canceled: false, assets: converts ? assets.map(asJpeg) : assets };
    },
    launchCameraAsync: launch,
  };
});

jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const manipulate = (uri) => ({
    release() {},
    async renderAsync() {
      const content = new File(uri).textSync();
      if (content === 'damaged') throw new Error('Could not load the image');
      return {
        release() {},
        async saveAsync({ format }) {
          const saved = new File(Paths.cache, `manipulated.${format}`);
          saved.write(`${content} as ${format}`);
          return { uri: saved.uri };
        },
      };
    },
  });
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    await require('./ios-presenting').showSystemSheet('Files');
    return { canceled: false, assets: require('./device').device.picked };
  },
}));

jest.mock('expo-sharing', () => ({
  async shareAsync(uri) {
    await require('./ios-presenting').showSystemSheet('Share');
    require('./device').device.handedOver.push(uri);
  },
}));

jest.mock('expo-print', () => ({
  async printAsync({ html }) {
    await require('./ios-presenting').showSystemSheet('Print');
    require('./device').device.printed.push(html);
  },
}));

// It shows the text of the file that it was able to open.
jest.mock('react-native-pdf-renderer', () => {
  const { createElement } = require('react');
  const { Platform, Text } = require('react-native');
  const { File } = require('expo-file-system');
  // Android takes what follows `file://` as a path, without decoding it.
  const uriOfPath = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  function PdfView({ source }) {
    const file = new File(Platform.OS === 'android' ? uriOfPath(source.replace('file://', '')) : source);
    return file.exists && createElement(Text, null, file.textSync());
  }
  return { __esModule: true, default: PdfView };
});

// The library's own stand-in keeps files in memory. Here its transfers are real.
jest.mock('expo-file-system', () => {
  const library = jest.requireActual('expo-file-system');
  library.File.prototype.upload = async function upload(url, { fieldName, mimeType, headers }) {
    const body = new FormData();
    body.append(fieldName, new Blob([await this.bytes()], { type: mimeType }), this.name);
    const response = await fetch(url, { method: 'POST', headers, body });
    const { status } = response;
    return { status, headers: Object.fromEntries(response.headers), body: await response.text() };
  };
  // Android reads a file's URI with java.net.URI, which refuses these.
  library.File.prototype.validatePath = function validatePath() {
    if (require('react-native').Platform.OS === 'android' && /[\s"<>[\\\]^`{|}]/.test(this.uri))
      throw new Error(`Illegal character in path: ${this.uri}`);
  };
  library.File.downloadFileAsync = async (url, file, { headers } = {}) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Unable to download a file: status ${response.status}`);
    file.write(new Uint8Array(await response.arrayBuffer()));
    return file;
  };
  return library;
});
