import pg from 'pg';
import { QueryFailedError, QueryRunnerAlreadyReleasedError } from 'typeorm';
import { Outage } from '../outage';

const DISK_FULL = '53100';
/** SQLSTATEs that are no fault of the statement: connection, deadlock, resources, shutdown, I/O, and a standby. */
const PASSING = /^(08|40|53|57|58|25006)/;

/** What went wrong with the database itself, if that is why a statement failed. */
export function databaseOutageOf(error: Error): Outage | undefined {
  // TypeORM gives a connection back as soon as it breaks, also in the middle of a transaction.
  if (error instanceof QueryRunnerAlreadyReleasedError) return new Outage('database_unavailable', error);
  if (!(error instanceof QueryFailedError)) return undefined;
  const cause: NodeJS.ErrnoException = error.driverError;
  if (cause instanceof Outage) return cause;
  if (cause.code === DISK_FULL) return new Outage('storage_full', cause);
  const isAway =
    cause instanceof pg.DatabaseError
      ? PASSING.test(cause.code ?? '')
      : cause.syscall !== undefined || /^Connection terminated|not queryable$/.test(cause.message);
  return isAway ? new Outage('database_unavailable', cause) : undefined;
}

type Connected = (error: Error | undefined, client: pg.PoolClient | undefined, release: () => void) => void;

/** TypeORM passes a failure to connect on as it came, so nothing else would tell it from any other socket's. */
export class OutageReportingPool extends pg.Pool {
  override connect = ((connected: Connected) =>
    super.connect((error, client, release) =>
      connected(error && new Outage('database_unavailable', error), client, release),
    )) as pg.Pool['connect'];
}
