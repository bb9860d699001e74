// Hours on duty against the limits, for today's shift and for the month.

import { View } from 'react-native';
import { HOUR_MS } from '@andon/core/calendar';
import { formatHoursMinutes } from '@andon/core/figures';
import { sum } from '@andon/core/lists';
import { DUTY_LIMITS } from '@andon/core/progress/dutyLimits';
import { dutyMs } from '@andon/core/report/totals';
import FigureLine from '../../components/FigureLine';
import { layout } from '../../components/layout';
import Meter from '../../components/Meter';
import Panel from '../../components/Panel';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { useNow } from '../../stores/clock';
import { useProfile } from '../../stores/profileStore';
import { useToday } from '../../stores/shiftStore';

function Hours({ label, workedMs, limitHours }) {
  const { t } = useTranslation();
  const limitMs = limitHours * HOUR_MS;
  const over = workedMs > limitMs;
  return (
    <View style={layout.stack}>
      <FigureLine
        label={label}
        value={`${formatHoursMinutes(workedMs)} / ${formatHoursMinutes(limitMs)}`}
      />
      <Meter share={workedMs / limitMs} label={label} tone={over ? 'error' : 'chart'} />
      {over && (
        <Caption tone="error">
          {t('progress.overLimit', { time: formatHoursMinutes(workedMs - limitMs) })}
        </Caption>
      )}
    </View>
  );
}

export default function DutyPanel({ monthMs }) {
  const { t } = useTranslation();
  const now = useNow();
  const { workPattern } = useProfile();
  const limits = DUTY_LIMITS[workPattern];
  const todayMs = sum(useToday().logs, (log) => dutyMs(log, now));
  return (
    <Panel icon="clock-outline" title={t('progress.hoursOnDuty')}>
      <Hours label={t('progress.todaysShift')} workedMs={todayMs} limitHours={limits.shiftHours} />
      <Hours label={t('progress.thisMonth')} workedMs={monthMs} limitHours={limits.monthHours} />
      <Caption>{t(`progress.limits.${workPattern}`, limits)}</Caption>
    </Panel>
  );
}
