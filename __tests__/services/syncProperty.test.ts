import fastCheck from 'fast-check';
import { getRecordKey } from '../../src/helpers/syncQueue';
import {
  mergeCheckIns,
  mergeDailyLogs,
} from '../../src/helpers/trackingRecords';
import { createFakeSyncServer, startDevice } from '../support/fakeSyncServer';
import { mockApi } from '../support/mockApi';
import {
  buildCheckInList,
  buildCheckInWrite,
  buildHabitLogWrite,
  buildSupplementLogWrite,
} from '../support/trackingBuilders';

const { array, boolean, constant, constantFrom, integer, nat, oneof, record } =
  fastCheck;

const date = constantFrom('2027-01-14', '2027-01-15');
const write = oneof(
  record({ date, pain: nat(10) }).map(buildCheckInWrite),
  record({ date, taken: boolean() }).map(buildSupplementLogWrite),
  record({ date, done: boolean() }).map(buildHabitLogWrite),
);
const fault = constantFrom('none', 'dropRequest', 'dropResponse', 'duplicate');
const step = oneof(
  { weight: 3, arbitrary: record({ action: constant('addWrite'), write }) },
  {
    weight: 4,
    arbitrary: record({
      action: constant('deliverRequest'),
      index: nat(),
      fault,
    }),
  },
  record({
    action: constant('moveClock'),
    offsetMs: integer({ min: -60_000, max: 60_000 }),
  }),
  record({ action: constantFrom('retrySend', 'restartApp') }),
);

const flushPromises = () => new Promise(resolve => setImmediate(resolve));
const getValue = entry => entry.pain ?? entry.taken ?? entry.done;

/** A device and a server, joined by a network that holds each request until a step delivers it. */
class Simulation {
  expectedValues = {};
  requestsInFlight = [];
  device;
  server = createFakeSyncServer(
    processRequest =>
      new Promise((resolve, reject) =>
        this.requestsInFlight.push({ processRequest, resolve, reject }),
      ),
  );

  async restartApp() {
    // The requests of an ended process can still reach the server.
    this.requestsInFlight = this.requestsInFlight.map(({ processRequest }) => ({
      processRequest,
    }));
    this.device = await startDevice(this.device?.platform);
    this.retrySend();
  }

  async addWrite({ write: newWrite }) {
    await this.device.enqueueWrite(newWrite);
    this.expectedValues[getRecordKey(newWrite)] = getValue(newWrite);
    this.retrySend();
  }

  retrySend() {
    void this.device.sendQueue();
  }

  moveClock({ offsetMs }) {
    const { clock } = this.device.platform;
    clock.time = new Date(Date.parse(clock.time) + offsetMs).toISOString();
  }

  deliverRequest({ index, fault: faultName }) {
    const [request] = this.requestsInFlight.splice(
      index % this.requestsInFlight.length,
      1,
    );
    if (request === undefined) {
      return;
    }
    const { processRequest, resolve, reject } = request;
    const response = faultName === 'dropRequest' ? undefined : processRequest();
    if (faultName === 'duplicate') {
      this.requestsInFlight.push({ processRequest });
    }
    if (faultName.startsWith('drop')) {
      reject?.(new Error('Connection lost'));
    } else {
      resolve?.(response);
    }
  }

  /** Delivers the newest request first, so stale duplicates arrive last. */
  async drainNetwork() {
    this.retrySend();
    await flushPromises();
    while (this.requestsInFlight.length > 0) {
      this.deliverRequest({
        index: this.requestsInFlight.length - 1,
        fault: 'none',
      });
      await flushPromises();
      this.retrySend();
      await flushPromises();
    }
  }

  /** Reads through an empty query cache, the most outdated one possible. */
  getVisibleValues() {
    const queue = this.device.getQueue();
    return Object.fromEntries([
      ...mergeCheckIns(buildCheckInList(), queue).checkIns.map(checkIn => [
        checkIn.date,
        checkIn.pain,
      ]),
      ...mergeDailyLogs({ dailyLogs: [] }, queue).map(log => [
        `${log.date}/${log.itemId}`,
        log.isCompleted,
      ]),
    ]);
  }

  getServerValues() {
    return Object.fromEntries(
      [...this.server.records].map(([key, entry]) => [key, getValue(entry)]),
    );
  }
}

it('keeps the newest value through dropped responses, duplicates, reordering and restarts', async () => {
  const property = fastCheck.asyncProperty(
    array(step, { minLength: 10, maxLength: 60, size: 'max' }),
    async steps => {
      const simulation = new Simulation();
      mockApi(simulation.server.handlers);
      await simulation.restartApp();

      for (const { action, ...parameters } of steps) {
        await simulation[action](parameters);
        await flushPromises();
        expect(simulation.getVisibleValues()).toEqual(
          simulation.expectedValues,
        );
      }
      await simulation.drainNetwork();

      expect(simulation.getServerValues()).toEqual(simulation.expectedValues);
      expect(simulation.getVisibleValues()).toEqual(simulation.expectedValues);
      expect(simulation.device.getQueue().pendingWrites).toEqual([]);
    },
  );

  await fastCheck.assert(property, { seed: 20270115, numRuns: 200 });
});
