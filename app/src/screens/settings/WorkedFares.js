// What the table being edited would charge for a few typical rides.

import { instantOn } from '@andon/core/calendar';
import { computeFare } from '@andon/core/fare/fare';
import { formatYen } from '@andon/core/figures';
import FigureLine from '../../components/FigureLine';
import Panel from '../../components/Panel';
import { useTranslation } from '../../i18n';

// Any date serves: a fare depends only on the time of day.
export const EXAMPLE_DATE = '2026-01-01';

const RIDES = [
  { km: 2, hour: 14, stoppedMin: 0 },
  { km: 2, hour: 23, stoppedMin: 0 },
  { km: 2, hour: 14, stoppedMin: 5 },
  { km: 30, hour: 14, stoppedMin: 0 },
];

export default function WorkedFares({ table }) {
  const { t } = useTranslation();
  return (
    <Panel icon="calculator-variant" title={t('settings.examples')}>
      {RIDES.map((ride) => {
        const label = t(ride.stoppedMin ? 'settings.exampleInTraffic' : 'settings.example', ride);
        const travel = { distanceM: ride.km * 1000, slowS: ride.stoppedMin * 60 };
        const fareYen = computeFare(table, travel, instantOn(EXAMPLE_DATE, ride.hour * 60));
        return <FigureLine key={label} label={label} value={formatYen(fareYen)} />;
      })}
    </Panel>
  );
}
