// One line for what may raise demand. It is large only for a severe alert, and shows the
// weather when nothing is happening. A tap lists the alerts and sets the weather.

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { clockOf } from '@andon/core/calendar';
import { joinDetails } from '@andon/core/figures';
import { WEATHERS } from '@andon/core/vocabulary';
import Choices, { optionsFor } from '../../components/Choices';
import Glyph from '../../components/Glyph';
import IconCircle from '../../components/IconCircle';
import { ALERT_ICONS, WEATHER_ICONS } from '../../components/icons';
import { layout } from '../../components/layout';
import Popup from '../../components/Popup';
import Tag from '../../components/Tag';
import Tap from '../../components/Tap';
import Text, { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { setWeather, useAlertLine } from '../../stores/alertStore';
import { size, spacing } from '../../theme';

const wordsOf = (alert, language) => (language === 'en' && alert.textEn) || alert.text;

function AlertPopup({ alerts, weather, onClose }) {
  const { t, language } = useTranslation();
  return (
    <Popup
      title={t('shift.alertsAndWeather')}
      onDismiss={onClose}
      actions={[{ text: t('common.close'), mode: 'tonal', onPress: onClose }]}
    >
      {alerts.map((alert) => (
        <View key={alert.id} style={layout.row}>
          <IconCircle name={ALERT_ICONS[alert.kind]} />
          <View style={layout.fill}>
            <Text variant="titleSmall">{wordsOf(alert, language)}</Text>
            <Caption>
              {joinDetails([alert.area, t('shift.until', { time: clockOf(alert.expiresAt) })])}
            </Caption>
          </View>
        </View>
      ))}
      <Choices
        label={t('shift.weatherNow')}
        options={optionsFor(t, 'weathers', WEATHERS, WEATHER_ICONS)}
        value={weather}
        onChange={(chosen) => setWeather(chosen).then(onClose)}
        chipStyle={styles.weather}
      />
    </Popup>
  );
}

export default memo(function AlertLine() {
  const { t, language } = useTranslation();
  const { card, colors } = useTheme();
  const { available, alerts, weather } = useAlertLine();
  const [open, setOpen] = useState(false);
  const [alert] = alerts;
  const severe = alert?.severity === 'high';
  const tone = severe ? 'onLampContainer' : 'onSurface';

  const sky = weather
    ? { icon: WEATHER_ICONS[weather], text: t(`common.weathers.${weather}`) }
    : { icon: 'weather-partly-cloudy', text: t('shift.setWeather') };
  const calm = available ? sky : { icon: 'broadcast-off', text: t('shift.infoUnavailable') };
  const line = alert ? { icon: ALERT_ICONS[alert.kind], text: wordsOf(alert, language) } : calm;
  const lit = { backgroundColor: colors.lampContainer, borderColor: colors.lamp };

  return (
    <>
      <Tap
        aria-live="polite"
        onPress={() => setOpen(true)}
        style={[card, layout.row, styles.line, severe && [styles.severe, lit]]}
      >
        <Glyph name={line.icon} tone={severe ? tone : 'primary'} size={severe ? 32 : 26} />
        <Text
          variant={severe ? 'headlineSmall' : 'titleSmall'}
          tone={tone}
          numberOfLines={severe ? 2 : 1}
          style={layout.fill}
        >
          {line.text}
        </Text>
        {alerts.length > 1 && <Tag tint="info">+{alerts.length - 1}</Tag>}
        {!severe && <Glyph name={line === sky ? 'chevron-down' : sky.icon} />}
      </Tap>
      {open && <AlertPopup alerts={alerts} weather={weather} onClose={() => setOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: size.shiftTarget, paddingHorizontal: spacing.md },
  severe: { minHeight: 76, borderWidth: 3, paddingHorizontal: spacing.sm },
  weather: { minHeight: 72 },
});
