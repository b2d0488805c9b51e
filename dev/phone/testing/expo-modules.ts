import { ExpoSQLite } from './sqlite';

const replying = (reply?) => jest.fn(async () => reply);

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

export const secureItems = new Map();

/** The JPEG that every image is saved as, and the steps that led to the last one. */
export const manipulator = {
  jpeg: Uint8Array.from({ length: 300 }, (_, index) => (index * 37) % 251),
  steps: [],
};

let cachedFiles = 0;

/** A new file where a native module would leave its result. */
function cached(folder, extension, content) {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, folder, `${++cachedFiles}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return { uri: file.uri };
}

class Context {
  crop(rect) {
    return this.step({ crop: rect });
  }
  resize(size) {
    return this.step({ resize: size });
  }
  async renderAsync() {
    return {
      release: () => this.step('release image'),
      saveAsync: async (options) => {
        this.step({ save: options });
        return cached('ImageManipulator', 'jpg', manipulator.jpeg);
      },
    };
  }
  release() {
    this.step('release context');
  }
  step(step) {
    manipulator.steps.push(step);
    return this;
  }
}

/** The native halves of Expo modules, where jest-expo has none or a test needs to steer one. */
export const expoModules = {
  ExpoSQLite,
  ExpoSecureStore: {
    WHEN_UNLOCKED: 5,
    getValueWithKeyAsync: jest.fn(async (key) => secureItems.get(key) ?? null),
    setValueWithKeyAsync: jest.fn(async (value, key) => void secureItems.set(key, value)),
    deleteValueWithKeyAsync: jest.fn(async (key) => void secureItems.delete(key)),
  },
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: replying(3),
    isEnrolledAsync: replying(true),
    supportedAuthenticationTypesAsync: replying([2]),
    authenticateAsync: replying({ success: true }),
  },
  ExpoScreenCapture: {
    preventScreenCapture: replying(),
    allowScreenCapture: replying(),
    enableAppSwitcherProtection: replying(),
    disableAppSwitcherProtection: replying(),
  },
  ExpoCamera: {
    getCameraPermissionsAsync: replying(GRANTED),
    requestCameraPermissionsAsync: replying(GRANTED),
  },
  ExpoImageManipulator: {
    Context,
    manipulate(uri) {
      manipulator.steps = [{ load: uri }];
      return new Context();
    },
  },
  ExponentImagePicker: { launchImageLibraryAsync: replying({ canceled: true, assets: null }) },
  ExpoDocumentPicker: { getDocumentAsync: replying({ canceled: true, assets: null }) },
  ExpoSharing: { shareAsync: replying() },
  ExpoPrint: { printToFileAsync: jest.fn(async () => cached('Print', 'pdf', '%PDF-1.4')) },
  ExpoNetwork: { getNetworkStateAsync: replying({ type: 'WIFI', isConnected: true }) },
  ExpoHaptics: { selectionAsync: replying(), notificationAsync: replying() },
  ExpoSplashScreen: { preventAutoHideAsync: replying(true), hide: jest.fn() },
  DiskSync: { syncFile: replying() },
  StoreBilling: {
    products: replying([]),
    currentEntitlements: replying([]),
    sync: replying(),
    showManageSubscriptions: replying(),
    offers: replying([]),
    purchases: replying([]),
    acknowledge: replying(),
    purchase: jest.fn(),
  },
};
