// The filters, folded into one line that says what they are.

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { METHODS, WEATHERS } from '@andon/core/vocabulary';
import ActionButton from '../../components/ActionButton';
import Choices, { optionsFor } from '../../components/Choices';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { formatPeriod, useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import DateRangePopup from './DateRangePopup';
import { NO_CHOICES, PERIODS } from './filters';

// Each filter's values, and where their words are.
const LISTS = {
  weekdays: ['weekdays', [1, 2, 3, 4, 5, 6, 0]],
  weathers: ['weathers', WEATHERS],
  methods: ['methodsShort', METHODS],
};

const ListFilter = memo(function ListFilter({ name, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Choices
      label={t(`insight.filters.${name}`)}
      options={optionsFor(t, ...LISTS[name])}
      value={value}
      onChange={(values) => onChange((choices) => ({ ...choices, [name]: values }))}
    />
  );
});

const PeriodFilter = memo(function PeriodFilter({ value, onChange, onPicking }) {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('insight.filters.period')}
      options={optionsFor(t, 'periods', PERIODS)}
      value={value}
      onChange={(period) =>
        period === 'custom' ? onPicking(true) : onChange((choices) => ({ ...choices, period }))
      }
    />
  );
});

export default function FilterPanel({ choices, filter, today, onChange }) {
  const { t } = useTranslation();
  const { card } = useTheme();
  const [open, setOpen] = useState(false);
  const [pickingDates, setPickingDates] = useState(false);

  const summary = [
    choices.period === 'custom'
      ? formatPeriod({ from: filter.fromDate, to: filter.toDate }, 'dated')
      : t(`common.periods.${choices.period}`),
    ...Object.entries(LISTS).flatMap(([name, [words]]) =>
      choices[name].map((value) => t(`common.${words}.${value}`)),
    ),
  ].join(' · ');

  return (
    <View style={card}>
      <Tap
        aria-expanded={open}
        label={t('common.labelled', { label: t('insight.filters.title'), value: summary })}
        onPress={() => setOpen(!open)}
        style={[layout.row, styles.summary]}
      >
        <Glyph name="filter-variant" tone="primary" />
        <Text variant="labelLarge" numberOfLines={1} style={layout.fill}>
          {summary}
        </Text>
        <Glyph name={open ? 'chevron-up' : 'chevron-down'} />
      </Tap>
      {open && (
        <View style={styles.filters}>
          <PeriodFilter value={choices.period} onChange={onChange} onPicking={setPickingDates} />
          {Object.keys(LISTS).map((name) => (
            <ListFilter key={name} name={name} value={choices[name]} onChange={onChange} />
          ))}
          <ActionButton mode="text" onPress={() => onChange(NO_CHOICES)}>
            {t('insight.filters.clear')}
          </ActionButton>
        </View>
      )}
      {pickingDates && (
        <DateRangePopup
          range={{ fromDate: filter.fromDate, toDate: filter.toDate ?? today }}
          onPick={(range) => onChange({ ...choices, period: 'custom', range })}
          onClose={() => setPickingDates(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.md },
  filters: { padding: spacing.md, paddingTop: 0, gap: spacing.md },
});
