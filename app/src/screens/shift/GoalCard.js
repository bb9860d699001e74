// The number that matters while no passenger is aboard: what is left to today's goal.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { HOUR_MS } from '@andon/core/calendar';
import { formatHoursMinutes } from '@andon/core/figures';
import { DUTY_LIMITS } from '@andon/core/progress/dutyLimits';
import { dutyMs } from '@andon/core/report/totals';
import { openBreak } from '@andon/core/shift/shiftLog';
import GoalFigures from '../../components/GoalFigures';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import { useNow } from '../../stores/clock';
import { useProfile } from '../../stores/profileStore';
import { useTodayWith } from '../../stores/shiftStore';
import { spacing } from '../../theme';

function DutyTag({ log }) {
  const { t } = useTranslation();
  const now = useNow();
  const cramped = useLargeText();
  const limitMs = DUTY_LIMITS[useProfile().workPattern].shiftHours * HOUR_MS;
  const rest = openBreak(log);
  if (rest) {
    const time = formatHoursMinutes(Math.max(0, now - rest.startAt));
    return <Tag tint="warning">{t('shift.onBreakFor', { time })}</Tag>;
  }
  const workedMs = dutyMs(log, now);
  const tint = workedMs > limitMs ? 'error' : workedMs > limitMs - HOUR_MS ? 'warning' : 'plain';
  if (cramped && tint === 'plain') return null;
  return (
    <Tag tint={tint} icon={tint === 'plain' ? 'clock-outline' : 'clock-alert-outline'}>
      {formatHoursMinutes(workedMs)} / {formatHoursMinutes(limitMs)}
    </Tag>
  );
}

export default memo(function GoalCard({ log }) {
  return (
    <Panel style={styles.card}>
      <GoalFigures today={useTodayWith(log)} aside={log && <DutyTag log={log} />} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
