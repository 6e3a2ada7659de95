import { Op } from 'sequelize';
import { contractFormats } from '../utils/contract.js';
import { InvalidInputError } from '../utils/errors.js';

function createCursorCondition(cursor, dateAttribute) {
  const [timestamp, id = ''] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (!contractFormats['date-time'].validate(timestamp) || !contractFormats.uuid.validate(id)) {
    throw new InvalidInputError({ cursor: 'cursor must be the nextCursor of a previous page' });
  }
  const date = new Date(timestamp);
  return {
    [dateAttribute]: { [Op.lte]: date },
    [Op.or]: [{ [dateAttribute]: { [Op.lt]: date } }, { id: { [Op.lt]: id } }],
  };
}

/** Reads one page of `model`, newest `dateAttribute` first. The cursor is the last row's date and id. */
export async function findPage(model, { dateAttribute, cursor, limit, where, ...findOptions }) {
  const rows = await model.findAll({
    ...findOptions,
    where: cursor ? { [Op.and]: [where, createCursorCondition(cursor, dateAttribute)] } : where,
    order: [
      [dateAttribute, 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const lastRow = rows[limit - 1];
  const nextCursor = Buffer.from(`${lastRow[dateAttribute].toISOString()} ${lastRow.id}`).toString(
    'base64url',
  );
  return { items: rows.slice(0, limit), nextCursor };
}

/** Yields the items of each page of findPage in turn, for a result that is too large to process at once. */
export async function* readPages(model, options) {
  let cursor;
  do {
    const page = await findPage(model, { ...options, cursor });
    yield page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
