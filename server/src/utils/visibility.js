/** Whether others see the member as "Incognito". */
export function isHidden(privacy) {
  return privacy.incognito || !privacy.showOnLeaderboard;
}

export function isPhotoVisible(privacy) {
  return !isHidden(privacy) && privacy.showPhoto;
}
