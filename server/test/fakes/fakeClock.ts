import { utc } from '@date-fns/utc';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '../../src/common/clock.ts';

/** A clock that changes only through its methods. */
export class FakeClock implements Clock {
  private time: Date;

  constructor(time: Date | string) {
    this.time = new Date(time);
  }

  getCurrentTime(): Date {
    return this.time;
  }

  setTime(time: Date | string): void {
    this.time = new Date(time);
  }

  advanceTime(duration: Duration): void {
    this.setTime(add(this.time, duration, { in: utc }));
  }
}
