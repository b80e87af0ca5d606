import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

export const KEY_BYTE_COUNT = 32;

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const HEADER_BYTE_COUNT = 1 + NONCE_BYTE_COUNT;

/** Ciphertext of the JSON encoding of a `Value`. `plaintextType` exists at compile time only. */
export type Encrypted<Value> = Buffer & { readonly plaintextType?: Value };

export interface RecordCipher {
  encrypt<Value>(value: Value): Encrypted<Value>;
  decrypt<Value>(ciphertext: Encrypted<Value>): Value;
}

/** Returns format version, nonce, ciphertext and tag. `userId` is authenticated as associated data. */
export function encryptBytes(
  key: KeyObject,
  userId: string,
  plaintext: Buffer,
): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(
    Buffer.from(userId),
  );
  return Buffer.concat([
    Buffer.of(FORMAT_VERSION),
    nonce,
    cipher.update(plaintext),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

export function decryptBytes(
  key: KeyObject,
  userId: string,
  record: Buffer,
): Buffer {
  const formatVersion = record.readUInt8(0);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Ciphertext format version must be ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const nonce = record.subarray(1, HEADER_BYTE_COUNT);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, {
    authTagLength: TAG_BYTE_COUNT,
  })
    .setAAD(Buffer.from(userId))
    .setAuthTag(record.subarray(-TAG_BYTE_COUNT));
  const plaintext = decipher.update(
    record.subarray(HEADER_BYTE_COUNT, -TAG_BYTE_COUNT),
  );
  decipher.final();
  return plaintext;
}

export function createRecordCipher(
  userKey: Buffer,
  userId: string,
): RecordCipher {
  // A cipher imports a `Buffer` key again for every record.
  const key = createSecretKey(userKey);
  return {
    encrypt: value =>
      encryptBytes(key, userId, Buffer.from(JSON.stringify(value))),
    decrypt: <Value>(ciphertext: Encrypted<Value>) =>
      JSON.parse(decryptBytes(key, userId, ciphertext).toString()) as Value,
  };
}
