// All that shows while a passenger is aboard: the running fare, the time and the distance.

import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { MINUTE_MS, SECOND_MS } from '@andon/core/calendar';
import { computeFare } from '@andon/core/fare/fare';
import { formatKm, formatStopwatch, formatYen } from '@andon/core/figures';
import { layout } from '../../components/layout';
import Panel from '../../components/Panel';
import Text from '../../components/Text';
import { useTranslation } from '../../i18n';
import { useNow } from '../../stores/clock';
import { fareTableOf, useSettings } from '../../stores/profileStore';
import { useTrackedElsewhere } from '../../stores/shiftStore';
import { useTracking } from '../../stores/trackingStore';

// A shorter window, such as half of a split screen, has room for the fare alone.
const TALL_FROM = 540;

const Reading = memo(function Reading({ label, value, variant = 'displaySmall', style }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={[styles.reading, style]}>
      <Text variant="titleSmall" tone="onSurfaceVariant">
        {label}
      </Text>
      <Text variant={variant} figures>
        {value}
      </Text>
    </View>
  );
});

// With no `ride` it shows how one would start.
export default memo(function RideMeter({ ride }) {
  const { t } = useTranslation();
  const now = useNow(ride ? SECOND_MS : MINUTE_MS);
  const { id, onAt = now, distanceM = 0 } = ride ?? {};
  const table = useSettings(fareTableOf);
  const travel = useTracking((state) => state.rideId === id && state.travel) || { distanceM };
  const tall = useWindowDimensions().height >= TALL_FROM;
  const elsewhere = useTrackedElsewhere();
  // Only the phone that tracks the ride knows how far it has gone.
  const known = (text) => (elsewhere ? '–' : text);

  return (
    <Panel style={styles.meter}>
      <Reading
        variant="displayLarge"
        label={t('shift.estimatedFare')}
        value={known(formatYen(computeFare(table, travel, onAt)))}
      />
      {tall && <Divider />}
      {tall && (
        <View style={layout.columns}>
          <Reading
            style={layout.fill}
            label={t('shift.elapsed')}
            value={formatStopwatch(Math.max(0, now - onAt))}
          />
          <Reading
            style={layout.fill}
            label={t('shift.distance')}
            value={known(formatKm(travel.distanceM))}
          />
        </View>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  meter: { flex: 1, justifyContent: 'space-evenly', paddingVertical: 0, overflow: 'hidden' },
  reading: { alignItems: 'center' },
});
