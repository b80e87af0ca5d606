import closeWithGrace from 'close-with-grace';
import pino from 'pino';
import { buildApp, startListening } from './app.ts';
import { systemClock } from './common/clock.ts';
import { closeApp } from './common/shutdown.ts';
import { runEntryPoint } from './common/startup.ts';
import { parseConfig, productionConfigSchema } from './config.ts';
import { createDatabase } from './database/client.ts';
import { assertMasterKeyMatches } from './database/masterKey.ts';
import { migrateDatabase } from './database/migrations.ts';
import { createSmtpMailer } from './modules/auth/mailer.ts';
import { createOpenAiCoachModel } from './modules/coach/openAiCoachModel.ts';
import { rejectingReceiptVerifier } from './modules/entitlements/receiptVerifier.ts';

/** Longer than the 30-second model timeout, so that a chat request in progress completes. */
const SHUTDOWN_TIMEOUT_MS = 35_000;
/** Buffers log lines for up to a second. The default is a blocking write for each request. */
const LOG_BUFFERING = { sync: false, minLength: 4096, periodicFlush: 1000 };

await runEntryPoint(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  await migrateDatabase(config.DATABASE_URL);

  const database = createDatabase(config.DATABASE_URL);
  await assertMasterKeyMatches(database, config.DATA_ENCRYPTION_KEY);

  const app = buildApp({
    config,
    database,
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    coachModel: createOpenAiCoachModel(config),
    receiptVerifier: rejectingReceiptVerifier,
    logStream: pino.destination(LOG_BUFFERING),
  });
  await startListening(app, config.HOST, config.PORT);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
      app.log.error({ err }, 'Shutting down after an uncaught error');
    }
    await closeApp(app);
    await database.$client.end();
  });
});
