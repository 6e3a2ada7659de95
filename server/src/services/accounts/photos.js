import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { publishMemberChanged } from '../../database/events.js';
import { Member, MemberPhoto } from '../../models/index.js';
import { ApiError, InvalidInputError, NotFoundError } from '../../utils/errors.js';
import { runWithMemberLock } from './memberLocks.js';

const MAX_MEGAPIXELS = 25;
const STORED_SIDE_PIXELS = 512;
// Checked first, so that an upload never reaches sharp's decoders for SVG and other formats.
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function throwUnreadablePhoto() {
  throw new InvalidInputError({ photo: "That photo couldn't be read. Please choose another one." });
}

/** Returns an upright square JPEG. sharp writes no metadata, so the location and the camera's details are gone. */
async function convertPhoto(upload) {
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwUnreadablePhoto();
  // Phone cameras write JPEGs that decode correctly but with warnings.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnreadablePhoto);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(413, 'too_large', `A photo can be at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(STORED_SIDE_PIXELS, STORED_SIDE_PIXELS)
    .jpeg()
    .toBuffer()
    .catch(throwUnreadablePhoto);
}

export async function setPhoto(memberId, upload = Buffer.alloc(0)) {
  const jpeg = await convertPhoto(upload);
  return runWithMemberLock(memberId, async (member, transaction) => {
    await MemberPhoto.upsert({ memberId, jpeg }, { returning: false, transaction });
    await publishMemberChanged(memberId, transaction);
    return member.update({ photoKey: randomUUID() }, { transaction });
  });
}

export function deletePhoto(memberId) {
  return runWithMemberLock(memberId, async (member, transaction) => {
    await MemberPhoto.destroy({ where: { memberId }, transaction });
    await publishMemberChanged(memberId, transaction);
    return member.update({ photoKey: null }, { transaction });
  });
}

export async function getPhotoJpeg(photoKey) {
  const photo = await MemberPhoto.findOne({
    include: { model: Member, as: 'member', attributes: [], where: { photoKey } },
  });
  if (!photo) throw new NotFoundError('Photo');
  return photo.jpeg;
}
