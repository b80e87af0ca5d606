import { drizzle } from 'drizzle-orm/node-postgres';
import pluralize from 'pluralize';
import { runEntryPoint, StartupError } from './common/startup.ts';
import {
  encryptionKeySchema,
  parseConfig,
  productionConfigSchema,
} from './config.ts';
import { DRIZZLE_CONFIG, runWithConnection } from './database/client.ts';
import { rotateMasterKey } from './database/masterKey.ts';

const rotationConfigSchema = productionConfigSchema
  .pick({ DATABASE_URL: true, DATA_ENCRYPTION_KEY: true })
  .extend({ NEW_DATA_ENCRYPTION_KEY: encryptionKeySchema });

await runEntryPoint(async () => {
  const {
    DATABASE_URL: databaseUrl,
    DATA_ENCRYPTION_KEY: currentKey,
    NEW_DATA_ENCRYPTION_KEY: newKey,
  } = parseConfig(rotationConfigSchema, process.env);
  if (newKey.equals(currentKey)) {
    throw new StartupError(
      'NEW_DATA_ENCRYPTION_KEY must differ from DATA_ENCRYPTION_KEY.',
    );
  }
  const userCount = await runWithConnection(databaseUrl, client =>
    rotateMasterKey(drizzle(client, DRIZZLE_CONFIG), currentKey, newKey),
  );
  console.log(
    `Rewrapped ${pluralize('user key', userCount, true)}. The database is on the new key: start the server with it as DATA_ENCRYPTION_KEY.`,
  );
});
