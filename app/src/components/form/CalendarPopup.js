// A month's calendar to pick one date from. It is the app's own because the pickers that also run
// in a browser have targets under 48 pt.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  dateOf,
  daysBetween,
  firstOfMonth,
  plusDays,
  plusMonths,
  weekdayOf,
} from '@andon/core/calendar';
import { formatDate, useTranslation } from '../../i18n';
import { Chip } from '../Choices';
import { layout } from '../layout';
import MonthSteps from '../MonthSteps';
import Popup from '../Popup';
import { Caption } from '../Text';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export default function CalendarPopup({ title, date, onPick, onClose }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(firstOfMonth(date ?? dateOf(Date.now())));
  const length = daysBetween(month, plusMonths(month, 1));

  function pick(day) {
    onPick(day);
    onClose();
  }

  return (
    <Popup
      snug
      title={title}
      onDismiss={onClose}
      actions={[{ text: t('common.cancel'), mode: 'tonal', onPress: onClose }]}
    >
      <MonthSteps month={month} onMonth={setMonth} />
      <View role="radiogroup" aria-label={title} style={styles.days}>
        {WEEKDAYS.map((weekday) => (
          <Caption key={weekday} style={[styles.day, layout.centredText]}>
            {t(`common.weekdays.${weekday}`)}
          </Caption>
        ))}
        {WEEKDAYS.slice(0, weekdayOf(month)).map((blank) => (
          <View key={blank} style={styles.day} />
        ))}
        {Array.from({ length }, (_, n) => plusDays(month, n)).map((day, n) => (
          <Chip
            key={day}
            label={formatDate(day, 'full')}
            chosen={day === date}
            onPress={() => pick(day)}
            style={styles.day}
          >
            {n + 1}
          </Chip>
        ))}
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: '14.28%', minWidth: 0, flexGrow: 0, paddingHorizontal: 0, borderWidth: 0 },
});
