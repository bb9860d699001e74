// The four tabs of Analysis.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Choices';
import { layout } from '../../components/layout';
import { useLargeText } from '../../components/useTextScale';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

export const TABS = ['waiting', 'cruising', 'hourly', 'nextFare'];

export default memo(function Tabs({ tab, onChange }) {
  const { t } = useTranslation();
  const tabStyle = [styles.tab, useLargeText() && styles.halfTab];
  return (
    <View role="tablist" style={[layout.wrap, styles.tabs]}>
      {TABS.map((name) => (
        <Chip
          key={name}
          role="tab"
          variant="labelMedium"
          chosen={name === tab}
          onPress={() => onChange(name)}
          style={tabStyle}
        >
          {t(`insight.tabs.${name}`)}
        </Chip>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: { gap: spacing.xs, alignItems: 'stretch' },
  tab: { flexGrow: 1, flexBasis: '20%', paddingHorizontal: spacing.xs },
  halfTab: { flexBasis: '45%' },
});
