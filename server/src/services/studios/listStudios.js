import { Op } from 'sequelize';
import { Studio } from '../../models/index.js';

const MAX_STUDIO_COUNT = 500;

/** Lists the studios whose name or city contains `query`, in any case. */
export function listStudios(query = '') {
  const pattern = `%${query.trim().replace(/[\\%_]/g, '\\$&')}%`;
  return Studio.findAll({
    where: { [Op.or]: [{ name: { [Op.iLike]: pattern } }, { city: { [Op.iLike]: pattern } }] },
    order: ['name', 'city'],
    limit: MAX_STUDIO_COUNT,
  });
}
