import { useElapsedSeconds, useLive } from '../../hooks/useLive';
import { formatDuration } from '../../utils/format';
import { AppText } from '../AppText';
import { TabIcon } from '../TabBar';

function TabTimer() {
  return (
    <AppText variant="callout" weight="bold" color="accent" tabular compact numberOfLines={1}>
      {formatDuration(useElapsedSeconds())}
    </AppText>
  );
}

/** Shows the class's timer in place of the icon while the member rides. */
export function LiveTabIcon({ focused }) {
  const isRiding = useLive((state) => state.classState === 'live');
  return isRiding ? <TabTimer /> : <TabIcon name="pulse" focused={focused} />;
}
