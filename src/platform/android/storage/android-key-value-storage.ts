import { bytesToHex } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import * as base64 from 'base64-js';
import type * as SecureStore from 'expo-secure-store';
import type * as Mmkv from 'react-native-mmkv';

import type { KeyValueStorage, KeyValueStore } from '../../key-value-storage';
import type { SecureRandom } from '../../secure-random';

const SECRET_NAME = 'storage-encryption-key';
// MMKV takes a string of at most 32 bytes, which is 24 bytes in base64.
const KEY_BYTE_COUNT = 24;
const FINGERPRINT_BYTE_COUNT = 6;

type SynchronousSecureStore = Pick<typeof SecureStore, 'getItem' | 'setItem'>;

export class AndroidKeyValueStorage implements KeyValueStorage {
  private readonly encryptionKey: string;
  private readonly keyFingerprint: string;

  constructor(
    private readonly mmkv: Pick<typeof Mmkv, 'createMMKV'>,
    secureStore: SynchronousSecureStore,
    secureRandom: Pick<SecureRandom, 'getRandomBytes'>,
  ) {
    // A Keystore failure throws here, so that a temporary fault never replaces the key.
    this.encryptionKey = secureStore.getItem(SECRET_NAME) ?? createKey(secureStore, secureRandom);
    const keyHash = sha256(base64.toByteArray(this.encryptionKey));
    this.keyFingerprint = bytesToHex(keyHash.subarray(0, FINGERPRINT_BYTE_COUNT));
  }

  openStore(name: string): KeyValueStore {
    const store = this.mmkv.createMMKV({
      // MMKV overwrites a file that it cannot decrypt, so each key has files of its own.
      id: `${name}.${this.keyFingerprint}`,
      encryptionKey: this.encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
    return {
      getString: (key) => store.getString(key),
      setString: (key, value) => store.set(key, value),
      removeKey: (key) => store.remove(key),
      getAllKeys: () => store.getAllKeys(),
    };
  }
}

function createKey(
  secureStore: SynchronousSecureStore,
  secureRandom: Pick<SecureRandom, 'getRandomBytes'>,
): string {
  const encryptionKey = base64.fromByteArray(secureRandom.getRandomBytes(KEY_BYTE_COUNT));
  secureStore.setItem(SECRET_NAME, encryptionKey);
  return encryptionKey;
}
