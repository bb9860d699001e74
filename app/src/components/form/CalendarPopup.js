// A month's calendar to pick one date from. The picker works in the phone's own zone, so a date
// goes in and comes out by its year, month and day alone.

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, ja, registerTranslation } from 'react-native-paper-dates';
import Popup from '../Popup';

registerTranslation('en', en);
registerTranslation('ja', ja);

export default function CalendarPopup({ title, date, onPick, onClose }) {
  const { t, i18n } = useTranslation();

  function pick(picked) {
    onPick(lightFormat(picked.date, 'yyyy-MM-dd'));
    onClose();
  }

  return (
    <Popup
      title={title}
      onDismiss={onClose}
      actions={[{ text: t('common.cancel'), mode: 'tonal', onPress: onClose }]}
    >
      <View style={styles.month}>
        <Calendar
          mode="single"
          locale={i18n.language}
          date={date ? parseISO(date) : undefined}
          onChange={pick}
        />
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  month: { height: 420 },
});
