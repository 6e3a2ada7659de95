import { runInTransaction, selectRows } from '../../database/connection.js';
import { ConflictError } from '../../utils/errors.js';
import { lockClassSession } from '../lockClassSession.js';
import { computeResults } from '../results/computeResults.js';
import { isAcceptingLateWrites } from './lateWrites.js';

function assertAcceptingSamples(classSession) {
  if (classSession.state === 'live' || isAcceptingLateWrites(classSession)) return;
  if (classSession.state === 'finished') {
    throw new ConflictError('class_closed', 'This class finished more than 7 days ago');
  }
  throw new ConflictError('class_not_live', `This class is ${classSession.state}, not live`);
}

/**
 * The slow path of a sample write, for a class that is not live or that another transaction has locked. It waits
 * for the exclusive lock of the class that matches `where`, runs the insert `statement`, and brings the results of a
 * finished class up to date.
 *
 * @param createValues `(state, transaction)`, resolving to the statement's parameters for the class's state.
 * @returns The statement's first row, which must have a `storedCount`.
 */
export function writeUnderClassLock(where, statement, createValues) {
  return runInTransaction(async (transaction) => {
    const classSession = await lockClassSession(where, transaction);
    assertAcceptingSamples(classSession);
    const values = await createValues(classSession.state, transaction);
    const [row] = await selectRows(statement.text, values, { transaction });
    if (classSession.state === 'finished' && row.storedCount > 0) {
      await computeResults(classSession, transaction);
    }
    return row;
  });
}
