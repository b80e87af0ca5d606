import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

const KEY_BYTE_COUNT = 32;

const createCipher = managedNonce(xchacha20poly1305);

// Keys and ciphertexts are base64.

export function generateEncryptionKey(): string {
  return Buffer.from(randomBytes(KEY_BYTE_COUNT)).toString('base64');
}

export function encryptText(encryptionKey: string, plaintext: string): string {
  const cipher = createCipher(Buffer.from(encryptionKey, 'base64'));
  return Buffer.from(cipher.encrypt(Buffer.from(plaintext))).toString('base64');
}

export function decryptText(encryptionKey: string, ciphertext: string): string {
  const cipher = createCipher(Buffer.from(encryptionKey, 'base64'));
  return Buffer.from(
    cipher.decrypt(Buffer.from(ciphertext, 'base64')),
  ).toString();
}
