import * as node from 'node:crypto';

const bytes = (buffer) => new Uint8Array(buffer);
const owned = (view) => new Uint8Array(view).buffer;

function createCipher({ isCipher, cipherType, cipherKey, iv, authTagLen }) {
  const create = isCipher ? node.createCipheriv : node.createDecipheriv;
  const cipher = create(cipherType, bytes(cipherKey), bytes(iv), { authTagLength: authTagLen });
  return {
    update: (data) => owned(cipher.update(bytes(data))),
    final: () => owned(cipher.final()),
    setAAD: (data) => Boolean(cipher.setAAD(bytes(data))),
    setAuthTag: (tag) => Boolean(cipher.setAuthTag(bytes(tag))),
    getAuthTag: () => owned(cipher.getAuthTag()),
  };
}

export const healthKit = {
  isHealthDataAvailableAsync: jest.fn(async () => true),
  /** 1 is "should request", 2 "unnecessary". */
  getRequestStatusForAuthorization: jest.fn(async () => 1),
  requestAuthorization: jest.fn(async () => true),
  queryCategorySamples: jest.fn(async () => []),
};

const CRYPTO = {
  CipherFactory: () => ({ createCipher }),
  Cipher: () => ({ getCipherInfo: (name) => node.getCipherInfo(name) }),
  Hash() {
    let hash;
    return {
      createHash: (name) => void (hash = node.createHash(name)),
      update: (data) => void hash.update(bytes(data)),
      digest: () => owned(hash.digest()),
    };
  },
  Pbkdf2: () => ({
    pbkdf2: async (password, salt, ...rest) =>
      owned(node.pbkdf2Sync(bytes(password), bytes(salt), ...rest)),
  }),
  Utils: () => ({
    bufferToString: (data, ...rest) => Buffer.from(bytes(data)).toString(...rest),
    stringToBuffer: (text, encoding) => owned(Buffer.from(text, encoding)),
  }),
};

// The HealthKit library binds every method of every module as it loads.
const anyHealthKitModule = new Proxy(healthKit, { get: (known, name) => known[name] ?? jest.fn() });

/** The native halves of react-native-quick-crypto, on Node's OpenSSL, and of the HealthKit library. */
export const NitroModules = {
  createHybridObject: (name) => CRYPTO[name]?.() ?? anyHealthKitModule,
};
