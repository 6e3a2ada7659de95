import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

// SQLSTATE: connection exception, insufficient resources, operator intervention, database not accepting connections.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57|55000)/;

function isStatementError(driverError) {
  return driverError instanceof pg.DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(driverError.code);
}

/** Wraps an error of the pg driver in ConnectionError, unless the statement itself is at fault. */
export function convertDriverError(driverError) {
  return isStatementError(driverError) ? driverError : new ConnectionError(driverError);
}

/** Sequelize throws ConnectionError only while it connects, and DatabaseError for a connection lost in a query. */
export function isDatabaseUnavailable(error) {
  return (
    error instanceof ConnectionError || (error instanceof DatabaseError && !isStatementError(error.parent))
  );
}
