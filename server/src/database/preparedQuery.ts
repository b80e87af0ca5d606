import type { Database } from './client.ts';

/** Memoizes `prepareQuery` for each pool or transaction, so a hot query's SQL is built once. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return database => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
