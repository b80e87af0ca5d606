import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { buildApp, startListening } from '../src/app.ts';
import { runEntryPoint } from '../src/common/startup.ts';
import { createDatabase } from '../src/database/client.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { createSmtpMailer } from '../src/modules/auth/mailer.ts';
import { createOpenAiCoachModel } from '../src/modules/coach/openAiCoachModel.ts';
import { FakeCoachModel } from '../test/fakes/fakeCoachModel.ts';
import { FakeReceiptVerifier } from '../test/fakes/fakeReceiptVerifier.ts';
import { loadCoachConfig, loadDevConfig } from './config.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from './databaseAdmin.ts';
import { demoRoutes } from './demo/demo.routes.ts';
import { devRoutes } from './dev.routes.ts';
import { DevClock } from './devClock.ts';
import { startSmtpSink } from './smtpSink.ts';

await runEntryPoint(async () => {
  const config = loadDevConfig();
  const { values } = parseArgs({
    options: { 'temporary-database': { type: 'boolean', default: false } },
  });
  const isDatabaseTemporary = values['temporary-database'];
  // End-to-end tests run on a temporary database, and always against the fake model.
  const coachConfig = isDatabaseTemporary ? null : loadCoachConfig();
  const databaseUrl = isDatabaseTemporary
    ? generateTemporaryDatabaseUrl(config.DATABASE_URL)
    : config.DATABASE_URL;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const database = createDatabase(databaseUrl);
  const clock = await DevClock.loadClock(database.$client);
  const smtpSink = await startSmtpSink();
  const mailer = createSmtpMailer(
    smtpSink.url,
    'Lovage <hello@lovage.example>',
  );
  const receiptVerifier = new FakeReceiptVerifier(clock);
  const fakeCoachModel = new FakeCoachModel();
  const coachModel =
    coachConfig === null ? fakeCoachModel : createOpenAiCoachModel(coachConfig);

  const appOptions = {
    config,
    database,
    clock,
    mailer,
    coachModel,
    receiptVerifier,
  };
  const app = buildApp(appOptions);
  app.register(demoRoutes, { ...appOptions, isDatabaseTemporary });
  app.register(devRoutes, {
    clock,
    smtpSink,
    receiptVerifier,
    fakeCoachModel,
    coachModelName: coachConfig?.COACH_MODEL ?? null,
  });

  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    // A restart must not wait for a reply from the slow fake model.
    app.server.closeAllConnections();
    await app.close();
    await smtpSink.close();
    await database.$client.end();
    if (isDatabaseTemporary) {
      await dropDatabase(databaseUrl);
    }
  });
  console.log(`API: ${await startListening(app, config.HOST, config.PORT)}`);
});
