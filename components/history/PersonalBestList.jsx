import { formatNumber } from '../../utils/format';
import { formatFullDate } from '../../utils/resultText';
import { ListGroup, ListRow } from '../ListRow';
import { MetricValue } from '../MetricValue';
import { MilestoneBadge } from './MilestoneBadge';

export function PersonalBestList({ personalBests, onOpenResult }) {
  return (
    <ListGroup>
      {personalBests.length === 0 ? (
        <ListRow
          icon="trophy-outline"
          title="No personal bests yet"
          subtitle="Your highest energy in each type of class will be listed here."
        />
      ) : null}
      {personalBests.map(({ classType, resultId, localDate, energy }) => (
        <ListRow
          key={classType}
          aria-label={`${classType} best, ${formatNumber(energy)} kilojoules, ${formatFullDate(localDate)}`}
          leading={<MilestoneBadge milestone={{ kind: 'pb' }} />}
          title={classType}
          subtitle={formatFullDate(localDate)}
          trailing={<MetricValue value={formatNumber(energy)} unit="kJ" />}
          onPress={() => onOpenResult(resultId)}
        />
      ))}
    </ListGroup>
  );
}
