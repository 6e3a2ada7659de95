import { useLive } from '../../hooks/useLive';
import { formatNumber } from '../../utils/format';
import { computeAverage } from '../../utils/rideTotals';
import { MetricValue } from '../MetricValue';
import { ProgressBar } from '../ProgressBar';
import { GaugeFooter } from './GaugeFooter';
import { MetricTile } from './MetricTile';

const FULL_SCALE_RPM = 130;

export function CadenceTile({ isCompact }) {
  const cadenceRpm = useLive((state) => state.sample?.cadenceRpm ?? null);
  const averageRpm = useLive(({ totals }) => totals && computeAverage(totals.cadence));
  const caption = `avg ${formatNumber(averageRpm)}`;
  return (
    <MetricTile label="Cadence" value={cadenceRpm} unit="rpm" spokenDetail={caption} isCompact={isCompact}>
      <MetricValue value={cadenceRpm} unit="rpm" variant={isCompact ? 'largeTitle' : 'display'} />
      <GaugeFooter caption={caption}>
        <ProgressBar progress={cadenceRpm / FULL_SCALE_RPM} color="text" />
      </GaugeFooter>
    </MetricTile>
  );
}
