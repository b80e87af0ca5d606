import type { Page } from '@playwright/test';

const BASE64_PATTERN = /[\w+/]{24,}={0,2}/g;

/**
 * Returns AsyncStorage (IndexedDB and localStorage in the browser) without the fake keychain.
 * Base64 values are appended decoded, so that an encoding does not pass for encryption.
 */
export async function dumpDeviceStorage(page: Page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const dump = JSON.stringify(
    origins.map(origin => ({
      ...origin,
      localStorage: origin.localStorage.filter(
        ({ name }) => !name.startsWith('keychain/'),
      ),
    })),
  );
  const decodedValues = Array.from(dump.matchAll(BASE64_PATTERN), ([value]) =>
    Buffer.from(value, 'base64').toString(),
  );
  return [dump, ...decodedValues].join('\n');
}
