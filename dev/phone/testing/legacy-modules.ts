/** What the system holds, by notification id. */
export const triggers = new Map();

const settings = async () => ({ authorizationStatus: 1, android: { alarm: 1 }, ios: {} });

/** The native halves that libraries look up in `NativeModules`. */
export const legacyModules = {
  TrueSheetModule: { dismissByRef: jest.fn(async () => {}) },
  NotifeeApiModule: {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: jest.fn(settings),
    requestPermission: jest.fn(settings),
    getInitialNotification: jest.fn(async () => null),
    createChannel: jest.fn(async () => {}),
    getTriggerNotifications: async () => [...triggers.values()],
    createTriggerNotification: async (notification, trigger) =>
      void triggers.set(notification.id, { notification, trigger }),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => triggers.delete(id)),
    cancelAllNotifications: async () => triggers.clear(),
  },

  HealthConnect: {
    /** 1 is unavailable, 2 needs an update, 3 is available. */
    getSdkStatus: jest.fn(async () => 3),
    initialize: jest.fn(async () => true),
    getGrantedPermissions: jest.fn(async () => []),
    requestPermission: jest.fn(async (wanted) => wanted),
    readRecords: jest.fn(async () => ({ records: [], pageToken: null })),
  },

  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNViewShot: { captureRef: jest.fn() },
};
