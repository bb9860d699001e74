// The app bar: the menu or a way back, the screen's title, and the sync badge.

import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Appbar, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconTap from '../components/IconTap';
import Text from '../components/Text';
import { useTranslation } from '../i18n';
import { spacing } from '../theme';
import { openMenu, useMenuPinned } from './menuState';
import SyncBadge from './SyncBadge';

const HEIGHT = 64;

// `sign` stands in place of the title, and `action` after the badge.
export default function TopBar({ title, sign, action, withMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const { top, left, right } = useSafeAreaInsets();
  const pinned = useMenuPinned();

  const menu = !pinned && { icon: 'menu', label: t('common.menu'), onPress: openMenu };
  const back = !isFirst && {
    icon: 'arrow-left',
    label: t('common.back'),
    onPress: () => navigation.goBack(),
  };
  const lead = withMenu ? menu : back;

  // Not Appbar.Header, which copies the whole theme for each bar that it draws.
  return (
    <Appbar
      safeAreaInsets={{ top, left, right }}
      style={{ backgroundColor: useTheme().colors.bar, height: HEIGHT + top }}
    >
      <View style={styles.bar}>
        {lead && <IconTap tone="onBar" {...lead} />}
        <View role="heading" aria-level={1} style={[styles.title, !lead && styles.inset]}>
          {sign ?? (
            <Text variant="titleLarge" tone="onBar" numberOfLines={1}>
              {title}
            </Text>
          )}
        </View>
        {withMenu && <SyncBadge />}
        {action}
      </View>
    </Appbar>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, flexDirection: 'row' },
  inset: { paddingLeft: spacing.md },
});
