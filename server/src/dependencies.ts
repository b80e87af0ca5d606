import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Clock } from './common/clock.ts';
import type { AppConfig } from './config.ts';
import type { Database } from './database/client.ts';
import type { Keyring } from './database/keyring.ts';
import type { Mailer } from './modules/auth/mailer.ts';
import type { CoachModel } from './modules/coach/coachModel.ts';
import type { ReceiptVerifier } from './modules/entitlements/receiptVerifier.ts';

/** What an entry point passes to `buildApp`. */
export interface AppOptions {
  config: AppConfig;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  coachModel: CoachModel;
  receiptVerifier: ReceiptVerifier;
  /** Defaults to standard output. */
  logStream?: { write(line: string): void };
}

/** What `buildApp` passes to every plugin and route module. */
export interface Dependencies extends AppOptions {
  keyring: Keyring;
}

export type RouteModule = FastifyPluginCallbackZod<Dependencies>;
