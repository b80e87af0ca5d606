import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { Keyring } from '../../src/database/keyring.ts';

const keyring = new Keyring(randomBytes(32));

function createCipher(userId = 'first-user') {
  return keyring.createCipher(userId, keyring.generateWrappedKey(userId));
}

it('decrypts what it encrypted', () => {
  const cipher = createCipher();

  expect(cipher.decrypt(cipher.encrypt({ note: 'jalapeño 🌶' }))).toEqual({
    note: 'jalapeño 🌶',
  });
});

it('gives equal values different ciphertexts', () => {
  const cipher = createCipher();

  expect(cipher.encrypt('note')).not.toEqual(cipher.encrypt('note'));
});

it("refuses another user's ciphertext", () => {
  const ciphertext = createCipher('first-user').encrypt('note');

  expect(() => createCipher('second-user').decrypt(ciphertext)).toThrow(
    'unable to authenticate',
  );
});

it('refuses a modified ciphertext', () => {
  const cipher = createCipher();
  const ciphertext = cipher.encrypt('note');
  ciphertext[14] ^= 1;

  expect(() => cipher.decrypt(ciphertext)).toThrow('unable to authenticate');
});

it('refuses to unwrap a key under another master key', () => {
  const wrappedKey = keyring.generateWrappedKey('first-user');

  expect(() =>
    new Keyring(randomBytes(32)).unwrapKey('first-user', wrappedKey),
  ).toThrow('unable to authenticate');
});
