/** Returns what others see under `privacy`. A hidden rider shows nothing, whatever the other toggles hold. */
export function getVisibility(privacy) {
  const isHidden = privacy.incognito || !privacy.showOnLeaderboard;
  return {
    isHidden,
    showsRealName: !isHidden && privacy.showRealName,
    showsPhoto: !isHidden && privacy.showPhoto,
    showsMetrics: !isHidden && privacy.showMetricsOnScreen,
  };
}

/** "Incognito", "Display name only" or "Real name, photo". Returns undefined while `privacy` is unknown. */
export function describePrivacy(privacy) {
  if (!privacy) return undefined;
  const { isHidden, showsRealName, showsPhoto, showsMetrics } = getVisibility(privacy);
  if (isHidden) return 'Incognito';
  if (showsPhoto && showsMetrics) return showsRealName ? 'Everything' : 'All but real name';

  const name = showsRealName ? 'Real name' : 'Display name';
  if (showsPhoto) return `${name}, photo`;
  return showsMetrics ? `${name}, metrics` : `${name} only`;
}
