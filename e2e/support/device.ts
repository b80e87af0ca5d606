import type { Page } from '@playwright/test';
import type { DevSettings } from '../../dev/devSettings';
import type { Backend } from './backend';

/** The query cache is written after the screen shows its data. */
const CACHE_WRITE_DELAY_MS = 1000;

/** Controls what surrounds the app in the browser: its process, clock, network and fake adapters. */
export class Device {
  constructor(
    private readonly page: Page,
    private readonly backend: Backend,
    private readonly fontScale: number,
  ) {}

  /** Opens the app on a fresh install, signed in as `user` when one is given. */
  async launchApp(user?: { accountId: string; token: string }) {
    await this.closeApp();
    if (user) {
      const session = JSON.stringify({
        accountId: user.accountId,
        token: user.token,
      });
      await this.page.evaluate(
        value => localStorage.setItem('keychain/session', value),
        session,
      );
    }
    await this.restartApp();
  }

  /** Replaces the app with an empty page of the same origin, which keeps its storage accessible. */
  async closeApp() {
    await this.page.route(
      '/closed',
      route => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await this.page.goto('/closed');
  }

  /** Starts the app again at the server's time, with its stored data. Works offline. */
  async restartApp() {
    const { clockOffsetMs } = await this.backend.getDevState();
    await this.updateDevSettings({ clockOffsetMs, fontScale: this.fontScale });
    await this.page.goto('/');
  }

  async advanceDays(dayCount: number) {
    // The app is closed first, so that it never sees the server's clock ahead of its own.
    await this.closeApp();
    await this.backend.advanceDays(dayCount);
    await this.restartApp();
  }

  async updateDevSettings(changes: Partial<DevSettings>) {
    await this.page.evaluate(values => {
      const settings = JSON.parse(localStorage.getItem('devSettings') ?? '{}');
      localStorage.setItem(
        'devSettings',
        JSON.stringify({ ...settings, ...values }),
      );
    }, changes);
  }

  async setAirplaneMode(isEnabled: boolean) {
    // An installed app loads without a network, so the test process serves the preview's own files.
    await this.page.route('/', route =>
      route.fulfill({ path: 'build/preview/index.html' }),
    );
    await this.page.route('/assets/*', route =>
      route.fulfill({
        path: `build/preview${new URL(route.request().url()).pathname}`,
      }),
    );
    await this.page.context().setOffline(isEnabled);
  }

  async waitForCacheWrite() {
    await this.page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  }
}
