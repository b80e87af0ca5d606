import type pg from 'pg';
import type { Clock } from '../src/common/clock.ts';

/**
 * The system time plus an offset. The offset is stored in the development
 * database, so a restart does not move the clock behind the stored records.
 */
export class DevClock implements Clock {
  private constructor(
    private readonly pool: pg.Pool,
    public offsetMs: number,
  ) {}

  static async loadClock(pool: pg.Pool): Promise<DevClock> {
    await pool.query(`
      create schema if not exists dev;
      create table if not exists dev.clock as select 0::double precision as offset_ms
    `);
    const { rows } = await pool.query<{ offset_ms: number }>(
      'select offset_ms from dev.clock',
    );
    return new DevClock(pool, rows[0]?.offset_ms ?? 0);
  }

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  async setOffset(offsetMs: number): Promise<void> {
    await this.pool.query('update dev.clock set offset_ms = $1', [offsetMs]);
    this.offsetMs = offsetMs;
  }
}
