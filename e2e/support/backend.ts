import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import { buildAnswers } from '../../server/test/support/intakeBuilders';

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Arranges and inspects server state through the real routes and the dev routes. */
export class Backend {
  readonly api: AxiosInstance;

  constructor(
    readonly url: string,
    private readonly timezone: string,
  ) {
    this.api = axios.create({ baseURL: url, proxy: false });
  }

  async getDevState() {
    return (await this.api.get('/dev/state')).data;
  }

  async updateDevState(changes: object) {
    await this.api.patch('/dev/state', changes);
  }

  async getCurrentTime() {
    return new Date(Date.now() + (await this.getDevState()).clockOffsetMs);
  }

  async setTime(time: string | number) {
    await this.updateDevState({
      clockOffsetMs: new Date(time).getTime() - Date.now(),
    });
  }

  async advanceDays(dayCount: number) {
    await this.setTime(
      (await this.getCurrentTime()).getTime() + dayCount * millisecondsInDay,
    );
  }

  async getLatestCode(): Promise<string> {
    return (await this.getDevState()).latestMail.code;
  }

  /** Converts a sign-in response to a user whose `api` sends its token. */
  buildUser({ token, account }) {
    const api = this.api.create({
      headers: { authorization: `Bearer ${token}` },
    });
    return { email: account.email, accountId: account.id, token, api };
  }

  /** Creates an account with no intake. */
  async createAccount(email = generateEmail()) {
    await this.api.post('/auth/request-code', { email });
    const code = await this.getLatestCode();
    const response = await this.api.post('/auth/verify', {
      email,
      code,
      timezone: this.timezone,
    });
    return this.buildUser(response.data);
  }

  async createMember(answers = {}) {
    const member = await this.createAccount();
    await member.api.post('/intakes/claim', {
      id: randomUUID(),
      answers: buildAnswers(answers),
    });
    return member;
  }

  async createSubscriber(answers = {}) {
    const member = await this.createMember(answers);
    await this.purchasePackage(member, 'monthly');
    return member;
  }

  async purchasePackage(user, packageId: 'monthly' | 'yearly') {
    const purchaseTimeMs = (await this.getCurrentTime()).getTime();
    await user.api.post('/entitlement', {
      receipt: `sandbox:${packageId}:${randomUUID()}:${purchaseTimeMs}`,
    });
  }
}
