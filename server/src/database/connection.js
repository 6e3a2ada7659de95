import { QueryTypes, Sequelize } from 'sequelize';
import * as models from '../models/index.js';
import { closeLivePool, openLivePool } from './livePool.js';

const CONNECTION_TIMEOUT_MS = 5000;

let sequelize;

export class DatabaseUnreachableError extends Error {
  constructor(databaseUrl, cause) {
    const { host, pathname } = new URL(databaseUrl);
    super(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${cause.message || cause.code || cause.name}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address.',
      { cause },
    );
  }
}

/** Opens the process's connection pools and binds the models to Sequelize's. */
export async function connectDatabase(databaseUrl, { poolSize = 10 } = {}) {
  sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: poolSize },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    define: { underscored: true, timestamps: false },
  });
  Object.values(models).forEach((model) => model.initialize(sequelize));
  Object.values(models).forEach((model) => model.associate?.(models));
  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    throw new DatabaseUnreachableError(databaseUrl, error);
  }
  openLivePool(databaseUrl);
}

export function disconnectDatabase() {
  return Promise.all([sequelize.close(), closeLivePool()]);
}

export function getSequelize() {
  return sequelize;
}

/** Every query in `callback` must pass `{ transaction }`: one that takes a second connection can deadlock the pool. */
export function runInTransaction(callback) {
  return sequelize.transaction(callback);
}

/** Runs raw SQL with `$name` parameters and returns its rows. */
export function selectRows(sql, bind, { transaction } = {}) {
  return sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });
}
