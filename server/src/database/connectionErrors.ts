import pg from 'pg';
import { getRootCause } from '../common/errors.ts';

const SQLSTATE_CLASS_INVALID_AUTHORIZATION = '28';
const SQLSTATE_UNKNOWN_DATABASE = '3D000';
/** Socket errors, and the SQLSTATE classes for connection exceptions and server shutdown. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08|57P0)/;
/** pg reports these conditions by message only. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns one line with the cause of a failed connection and its fix. It never includes the password. */
export function describeConnectionError(
  error: NodeJS.ErrnoException,
  client: pg.Client,
): string {
  const server = `PostgreSQL at ${client.host}:${client.port}`;
  if (
    error.code?.startsWith(SQLSTATE_CLASS_INVALID_AUTHORIZATION) ||
    error.message.startsWith('SASL')
  ) {
    return `${server} refused the login of role "${client.user ?? ''}". Set DATABASE_URL to a role and password that it accepts.`;
  }
  if (error.code === SQLSTATE_UNKNOWN_DATABASE) {
    return `${server} has no database "${client.database ?? ''}". Create it, or correct DATABASE_URL.`;
  }
  const cause =
    error instanceof pg.DatabaseError
      ? error.message
      : (error.code ?? error.message);
  return `${server} is unreachable (${cause}). Start it, or set DATABASE_URL to its address.`;
}

export function isDatabaseUnavailable(error: Error): boolean {
  const { code = '', message } = getRootCause(error);
  return (
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message)
  );
}
