// The Fare sheet's own large keypad.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from '../../../components/Glyph';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useTranslation } from '../../../i18n';
import { radius } from '../../../theme';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', 'back'],
];

export default memo(function Keypad({ onKey }) {
  const { t } = useTranslation();
  const { fills } = useTheme();
  return ROWS.map((keys) => (
    <View key={keys[0]} style={styles.row}>
      {keys.map((key) => (
        <Tap
          key={key}
          label={key === 'back' ? t('fare.deleteDigit') : key}
          onPress={() => onKey(key)}
          style={[styles.key, fills.surfaceVariant]}
        >
          {key === 'back' ? (
            <Glyph name="backspace-outline" size={30} tone="onSurface" />
          ) : (
            <Text variant="headlineLarge" figures>
              {key}
            </Text>
          )}
        </Tap>
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({
  // On a very short screen the keys give way, down to the height of their digits.
  row: { flex: 1, minHeight: 40, flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    minHeight: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
