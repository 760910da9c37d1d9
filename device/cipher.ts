import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/types/services';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** AES-256-GCM, with a fresh nonce for each value. */
export const cipher: Cipher = {
  newKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  withKey: async (encoded) => {
    const key = await AESEncryptionKey.import(encoded, 'base64');
    return {
      encrypt: async (text) => (await aesEncryptAsync(encoder.encode(text), key)).combined('base64'),
      // As bytes: on Android `fromCombined` doesn't take the base64 that its types allow.
      decrypt: async (sealed) =>
        decoder.decode(await aesDecryptAsync(AESSealedData.fromCombined(toByteArray(sealed)), key))
    };
  }
};
