import type { IntakeDraft } from '../helpers/intakeDraft';
import type { StorageKey } from './encryptedStorage';

/** The first intake, from the disclaimer until its claim succeeds. It survives signing in. */
export const INTAKE_DRAFT_KEY: StorageKey<IntakeDraft | null> = {
  name: 'session/intakeDraft',
  defaultValue: null,
};
