/** What iOS shows when it asks. */
export const USAGE = {
  camera:
    'Skin Diary uses the camera for skin photos, barcodes and product labels. Photos are stored ' +
    'encrypted, and one is sent for AI analysis only when you ask and agree.',
  faceId: 'Skin Diary uses Face ID to unlock your diary.',
  health: 'Skin Diary reads how long you slept and records it beside that day’s entry.',
  // App Store Connect asks for this from any app whose HealthKit library is able to write.
  healthUpdate: 'Skin Diary never writes to Apple Health.',
  location:
    'Skin Diary sends your position, rounded to about 11 km, to its server to look up the day’s ' +
    'humidity and UV.',
  photos: 'Skin Diary adds the photos that you pick to your diary. It sees no others.',
  // The share sheet's “Save Image” runs as this app, which iOS would end for want of these words.
  savePhoto: 'Skin Diary saves a picture to your library only when you choose Save Image.',
};

const android = (names: string[]) => names.map((name) => `android.permission.${name}`);

export const ANDROID_PERMISSIONS = android([
  'health.READ_SLEEP',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
]);

/**
 * What the template and the libraries ask for and the app doesn't need. DETECT_SCREEN_CAPTURE has to
 * stay: expo-screen-capture registers for it at launch, and would crash without it.
 */
export const BLOCKED_ANDROID_PERMISSIONS = android([
  'ACCESS_FINE_LOCATION',
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
]);
