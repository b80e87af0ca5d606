import { runEntryPoint } from '../src/common/startup.ts';
import { loadDevConfig } from './config.ts';
import { createDatabaseIfMissing } from './databaseAdmin.ts';

// Runs before the watchers start, so that a database problem is the only output of `npm run dev`.
await runEntryPoint(() =>
  createDatabaseIfMissing(loadDevConfig().DATABASE_URL),
);
