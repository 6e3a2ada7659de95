import { Instructor } from '../../models/index.js';
import { NotFoundError } from '../../utils/errors.js';

export async function putInstructor({ studioId, instructorId, name, photoUrl = null }) {
  // Inserting first, with ON CONFLICT DO NOTHING, lets simultaneous retries succeed and never takes over an id.
  await Instructor.bulkCreate([{ id: instructorId, studioId, name, photoUrl }], { ignoreDuplicates: true });
  const [, [instructor]] = await Instructor.update(
    { name, photoUrl },
    { where: { id: instructorId, studioId }, returning: true },
  );
  if (!instructor) throw new NotFoundError('Instructor');
  return instructor;
}
