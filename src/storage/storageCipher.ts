import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

const KEY_BYTE_COUNT = 32;
const FORMAT_VERSION = 1;

const createCipher = managedNonce(xchacha20poly1305);

// Keys and records are base64. A record is the format version, nonce, ciphertext and tag.

export function generateEncryptionKey(): string {
  return Buffer.from(randomBytes(KEY_BYTE_COUNT)).toString('base64');
}

export function encryptText(encryptionKey: string, plaintext: string): string {
  const cipher = createCipher(Buffer.from(encryptionKey, 'base64'));
  const ciphertext = cipher.encrypt(Buffer.from(plaintext));
  return Buffer.concat([Uint8Array.of(FORMAT_VERSION), ciphertext]).toString(
    'base64',
  );
}

export function decryptText(encryptionKey: string, record: string): string {
  const bytes = Buffer.from(record, 'base64');
  const formatVersion = bytes.readUInt8(0);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Storage format version must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const cipher = createCipher(Buffer.from(encryptionKey, 'base64'));
  return Buffer.from(cipher.decrypt(bytes.subarray(1))).toString();
}
