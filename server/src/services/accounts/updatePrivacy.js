import { randomUUID } from 'node:crypto';
import { publishMemberChanged } from '../../database/events.js';
import { isPhotoVisible } from '../../utils/visibility.js';
import { runWithMemberLock } from './memberLocks.js';

/** @param toggles An UpdatePrivacyRequest. */
export function updatePrivacy(memberId, toggles) {
  return runWithMemberLock(memberId, async (member, transaction) => {
    const privacy = await member.getPrivacy({ transaction });
    const wasPhotoVisible = isPhotoVisible(privacy);
    await privacy.update({ ...toggles, updatedAt: new Date() }, { transaction });
    // A new key stops the URL that others have already seen from working.
    if (member.photoKey && isPhotoVisible(privacy) !== wasPhotoVisible) {
      await member.update({ photoKey: randomUUID() }, { transaction });
    }
    await publishMemberChanged(member.id, transaction);
    return privacy;
  });
}
