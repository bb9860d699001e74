// The roof lamp with the app's name.

import { Image, StyleSheet, View } from 'react-native';
import { APP_NAME, APP_SUBTITLE } from '../branding';
import { useTranslation } from '../i18n';
import { spacing } from '../theme';
import { layout } from './layout';
import Text from './Text';

export default function BrandMark({ tone = 'onSurface' }) {
  const { language } = useTranslation();
  return (
    <View style={styles.mark}>
      <Image aria-hidden source={require('../../assets/lamp.png')} style={styles.lamp} />
      <View style={layout.shrink}>
        <Text variant="headlineMedium" tone={tone}>
          {APP_NAME[language]}
        </Text>
        <Text variant="bodySmall" tone={tone}>
          {APP_SUBTITLE[language]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lamp: { width: 60, height: 60, borderRadius: 14 },
});
