// This pay month against the previous one and the same month last year: up to the same day,
// with each month's total beside it.

import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { formatYen } from '@andon/core/figures';
import FigureLine from '../../components/FigureLine';
import { layout } from '../../components/layout';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import Text, { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';

function Comparison({ title, earlier: { shifts, aheadYen, soFarYen, totalYen }, days }) {
  const { t } = useTranslation();
  const ahead = aheadYen >= 0;
  return (
    <View role="group" aria-label={title} style={layout.stack}>
      <Divider />
      <View style={[layout.wrap, styles.title]}>
        <Text variant="titleSmall">{title}</Text>
        {shifts > 0 && (
          <Tag tint={ahead ? 'good' : 'plain'} icon={ahead ? 'arrow-up' : 'arrow-down'}>
            {t(ahead ? 'progress.ahead' : 'progress.behind', {
              amount: formatYen(Math.abs(aheadYen)),
            })}
          </Tag>
        )}
      </View>
      {shifts > 0 ? (
        <>
          <FigureLine
            label={t('progress.firstDays', { count: days })}
            value={formatYen(soFarYen)}
          />
          <FigureLine label={t('progress.wholeMonth')} value={formatYen(totalYen)} />
        </>
      ) : (
        <Caption>{t('progress.noRecords')}</Caption>
      )}
    </View>
  );
}

export default function ComparisonPanel({ progress: { month, previousMonth, lastYear } }) {
  const { t } = useTranslation();
  return (
    <Panel icon="calendar-month" title={t('progress.thisMonth')}>
      <View>
        <Caption>
          {t('progress.firstDays', { count: month.dayOfMonth })} ·{' '}
          {t('history.shiftCount', { count: month.shifts })}
        </Caption>
        <Text variant="displaySmall" figures>
          {formatYen(month.revenueYen)}
        </Text>
      </View>
      <Comparison
        title={t('progress.previousMonth')}
        earlier={previousMonth}
        days={month.dayOfMonth}
      />
      <Comparison title={t('progress.lastYear')} earlier={lastYear} days={month.dayOfMonth} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'space-between' },
});
