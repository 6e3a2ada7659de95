import { getVisibility } from './privacy';

/** Returns the name under which other riders see `member`. */
export function getLeaderboardLabel(member, privacy) {
  const { isHidden, showsRealName } = getVisibility(privacy);
  if (isHidden) return 'Incognito';
  return showsRealName ? member.fullName : member.displayName;
}
