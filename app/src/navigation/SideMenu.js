// The side menu: a drawer on a phone, and a column that stays open on a wide screen.

import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandMark from '../components/BrandMark';
import Glyph from '../components/Glyph';
import Tap from '../components/Tap';
import Text from '../components/Text';
import { useTranslation } from '../i18n';
import { useSession } from '../stores/sessionStore';
import { radius, size, spacing } from '../theme';
import { unhurried } from './later';
import { closeMenu, useMenu, useMenuPinned } from './menuState';
import { STAGES } from './routes';

const ReadAhead = unhurried('ReadAhead');

function MenuColumn({ navigation }) {
  const { routeName } = useMenu();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const email = useSession((state) => state.account?.email);

  // Home stays at the bottom of the stack, so that Back always leads to the four buttons.
  function open(name) {
    const [home] = navigation.getRootState().routes;
    const routes = name === home.name ? [home] : [home, { name }];
    closeMenu();
    if (name !== routeName) navigation.reset({ index: routes.length - 1, routes });
  }

  return (
    <View
      role="navigation"
      style={[
        styles.column,
        { backgroundColor: colors.bar, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <View style={styles.padded}>
        <BrandMark tone="onBar" />
      </View>
      <ScrollView>
        {STAGES.working
          .filter((route) => route.menuIcon)
          .map(({ name, menuIcon }) => (
            <Tap
              key={name}
              aria-current={name === routeName && 'page'}
              onPress={() => open(name)}
              style={[styles.item, name === routeName && { backgroundColor: colors.barRaised }]}
            >
              <Glyph name={menuIcon} tone={name === routeName ? 'lamp' : 'onBar'} />
              <Text variant="titleMedium" tone="onBar">
                {t(`common.screens.${name}`)}
              </Text>
            </Tap>
          ))}
      </ScrollView>
      <Text variant="bodySmall" tone="onBar" style={styles.padded}>
        {email}
      </Text>
    </View>
  );
}

export default function SideMenu(props) {
  const { t } = useTranslation();
  const { open } = useMenu();
  if (useMenuPinned()) return <MenuColumn {...props} />;
  return (
    open && (
      <Portal>
        <Modal
          visible
          onDismiss={closeMenu}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={styles.edgeToEdge}
          contentContainerStyle={styles.column}
        >
          <MenuColumn {...props} />
          <ReadAhead />
        </Modal>
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginTop: 0, marginBottom: 0 },
  column: { width: 264, height: '100%' },
  padded: { padding: spacing.lg },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: size.shiftTarget,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
});
