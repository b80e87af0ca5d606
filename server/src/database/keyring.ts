import {
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import {
  createRecordCipher,
  decryptBytes,
  encryptBytes,
  KEY_BYTE_COUNT,
  type RecordCipher,
} from './encryption.ts';

function deriveKey(masterKey: Buffer, purpose: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', masterKey, '', purpose, KEY_BYTE_COUNT),
  );
}

/** Every use of the master key: wrapping the per-user keys, and keyed hashes. */
export class Keyring {
  private readonly wrappingKey: KeyObject;
  private readonly emailHashKey: Buffer;
  private readonly codeHashKey: Buffer;

  constructor(masterKey: Buffer) {
    this.wrappingKey = createSecretKey(deriveKey(masterKey, 'key-wrapping'));
    this.emailHashKey = deriveKey(masterKey, 'email-hash');
    this.codeHashKey = deriveKey(masterKey, 'code-hash');
  }

  generateWrappedKey(userId: string): Buffer {
    return this.wrapKey(userId, randomBytes(KEY_BYTE_COUNT));
  }

  wrapKey(userId: string, userKey: Buffer): Buffer {
    return encryptBytes(this.wrappingKey, userId, userKey);
  }

  unwrapKey(userId: string, wrappedKey: Buffer): Buffer {
    return decryptBytes(this.wrappingKey, userId, wrappedKey);
  }

  createCipher(userId: string, wrappedKey: Buffer): RecordCipher {
    return createRecordCipher(this.unwrapKey(userId, wrappedKey), userId);
  }

  hashEmail(email: string): Buffer {
    return createHmac('sha256', this.emailHashKey).update(email).digest();
  }

  hashSignInCode(email: string, code: string): Buffer {
    return createHmac('sha256', this.codeHashKey)
      .update(`${code}:${email}`)
      .digest();
  }
}
