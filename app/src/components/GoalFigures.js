// Today's revenue against the goal, with the amount left as the large figure.

import { StyleSheet, View } from 'react-native';
import { formatYen } from '@andon/core/figures';
import { goalProgress } from '@andon/core/progress/goal';
import { useTranslation } from '../i18n';
import { useProfile } from '../stores/profileStore';
import { useDay } from '../stores/shiftStore';
import { spacing } from '../theme';
import { layout } from './layout';
import Meter from './Meter';
import Text from './Text';

export default function GoalFigures({ today: { revenueYen, rides, logs }, aside }) {
  const { t } = useTranslation();
  const { dailyGoalYen } = useProfile();
  const isNew = useDay((day) => day.latestShift === null) && logs.length === 0;
  const { remainingYen, share } = goalProgress(dailyGoalYen, revenueYen);
  const reached = remainingYen === 0;
  const title = t(reached ? 'shift.goalReached' : 'shift.remaining');

  return (
    <View>
      <View style={layout.row}>
        <Text variant="labelLarge" tone={reached ? 'gain' : 'onSurfaceVariant'} style={layout.fill}>
          {title}
        </Text>
        {aside}
      </View>
      <Text variant="displayMedium" tone={reached ? 'gain' : 'onSurface'} figures>
        {formatYen(remainingYen)}
      </Text>
      <Meter share={share} label={t('shift.todaysGoal')} tone={reached ? 'gain' : 'lamp'} />
      {isNew ? (
        <Text style={styles.foot}>{t('common.noShifts')}</Text>
      ) : (
        <View style={styles.foot}>
          <Text variant="titleMedium" figures>
            {formatYen(revenueYen)}
            <Text variant="labelMedium" tone="onSurfaceVariant" figures>
              {` / ${formatYen(dailyGoalYen)}`}
            </Text>
          </Text>
          <Text variant="titleSmall">{t('common.rides', { count: rides })}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
