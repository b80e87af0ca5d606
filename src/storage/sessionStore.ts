import { ChangeNotifier } from '../helpers/changeNotifier';
import type { SecureStore } from '../platform/platform';
import type { EncryptedStorage } from './encryptedStorage';

export interface Session {
  accountId: string;
  token: string;
}

export type SessionEndReason = 'expired' | 'signedOut' | 'accountDeleted';

export class SessionStore extends ChangeNotifier {
  /** Why the last session ended during this launch. */
  endReason: SessionEndReason | null = null;
  /** Whether the user signed in during this launch. */
  isNewSession = false;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly storage: EncryptedStorage,
    private session: Session | null,
  ) {
    super();
  }

  readonly getSession = (): Session | null => this.session;

  async startSession(session: Session): Promise<void> {
    await this.secureStore.setSecret('session', JSON.stringify(session));
    this.session = session;
    this.endReason = null;
    this.isNewSession = true;
    this.notifyListeners();
  }

  /** An expired session keeps the account's values, such as unsent entries, for its next sign-in. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const { session } = this;
    if (session === null) {
      return;
    }
    this.session = null;
    this.endReason = reason;
    await this.storage.removeValues('session/');
    if (reason !== 'expired') {
      await this.storage.removeValues(`account/${session.accountId}/`);
    }
    // Last, so that an interrupted sign-out cannot leave this session's cache to the next account.
    await this.secureStore.removeSecret('session');
    this.notifyListeners();
  }
}

export async function openSessionStore(
  secureStore: SecureStore,
  storage: EncryptedStorage,
): Promise<SessionStore> {
  const secret = await secureStore.getSecret('session');
  return new SessionStore(
    secureStore,
    storage,
    secret === null ? null : (JSON.parse(secret) as Session),
  );
}
