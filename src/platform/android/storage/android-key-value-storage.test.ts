import { randomBytes } from 'node:crypto';

import { AndroidKeyValueStorage } from './android-key-value-storage';

function createSecureStore() {
  const secrets = new Map();
  return {
    secrets,
    getItem: jest.fn((name) => secrets.get(name) ?? null),
    setItem: (name, value) => secrets.set(name, value),
  };
}

/** Opens a store as a new process would, and returns the configuration that MMKV received. */
function openStore(secureStore) {
  const createMMKV = jest.fn();
  const secureRandom = { getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)) };
  new AndroidKeyValueStorage({ createMMKV }, secureStore, secureRandom).openStore('history');
  return createMMKV.mock.lastCall[0];
}

test('a store is encrypted with the key in secure storage', () => {
  const secureStore = createSecureStore();

  const configuration = openStore(secureStore);

  const [encryptionKey] = secureStore.secrets.values();
  expect(configuration).toMatchObject({ encryptionKey, encryptionType: 'AES-256' });
});

test("the key fills MMKV's limit of 32 bytes", () => {
  expect(Buffer.byteLength(openStore(createSecureStore()).encryptionKey)).toBe(32);
});

test('a restart opens the same file with the same key', () => {
  const secureStore = createSecureStore();

  expect(openStore(secureStore)).toEqual(openStore(secureStore));
});

test('a stored key opens the file that version 1.0.0 created for it', () => {
  const secureStore = createSecureStore();
  secureStore.setItem('storage-encryption-key', '+//+YWJjZGVmZ2hpamtsbW5vcHFyc3R1');

  expect(openStore(secureStore).id).toBe('history.c5e4c27f0fdd');
});

test('after the key is lost, the existing file is not opened with the new key', () => {
  const secureStore = createSecureStore();
  const previousId = openStore(secureStore).id;

  secureStore.secrets.clear();

  expect(openStore(secureStore).id).not.toBe(previousId);
});

test('a Keystore failure is thrown instead of being treated as a missing key', () => {
  const secureStore = createSecureStore();
  secureStore.getItem.mockImplementation(() => {
    throw new Error('Keystore is busy');
  });

  expect(() => openStore(secureStore)).toThrow('Keystore is busy');
});

test('a damaged file is recovered instead of discarded', () => {
  expect(openStore(createSecureStore()).recoveryStrategy).toBe('recover-on-error');
});
