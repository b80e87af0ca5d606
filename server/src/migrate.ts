import { runEntryPoint } from './common/startup.ts';
import { parseConfig, productionConfigSchema } from './config.ts';
import { migrateDatabase } from './database/migrations.ts';

await runEntryPoint(async () => {
  const config = parseConfig(
    productionConfigSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  await migrateDatabase(config.DATABASE_URL);
  console.log('The database schema is up to date.');
});
