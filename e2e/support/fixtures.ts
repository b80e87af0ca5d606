import { test as baseTest, expect } from '@playwright/test';
import { Backend } from './backend';
import { Device } from './device';
import { startApiServer, startPreviewServer } from './servers';

/** Monday, 09:00 in New York. */
const INITIAL_TIME = '2027-01-04T14:00:00Z';
/** Chromium logs every failed request, including those that a test provokes. */
const REQUEST_FAILURE_PREFIX = 'Failed to load resource';

export { expect };

/** Each worker has its own server and database, so a test can move the clock. */
export const test = baseTest.extend<
  { backend: Backend; device: Device; fontScale: number },
  { serverUrls: { api: string; preview: string } }
>({
  serverUrls: [
    async ({}, use) => {
      const apiServer = await startApiServer();
      const previewServer = await startPreviewServer(apiServer.url);
      await use({ api: apiServer.url, preview: previewServer.url });
      await previewServer.close();
      await apiServer.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  fontScale: [1, { option: true }],

  baseURL: ({ serverUrls }, use) => use(serverUrls.preview),

  backend: async ({ serverUrls, timezoneId }, use) => {
    const backend = new Backend(serverUrls.api, timezoneId);
    const initialState = await backend.getDevState();
    await backend.setTime(INITIAL_TIME);
    await use(backend);
    await backend.updateDevState(initialState);
  },

  device: async ({ page, backend, fontScale }, use) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(error.stack));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !message.text().startsWith(REQUEST_FAILURE_PREFIX)
      ) {
        consoleProblems.push(message.text());
      }
    });
    await use(new Device(page, backend, fontScale));
    expect(consoleProblems).toEqual([]);
  },
});
