// A dialog with a title, a scrolling body and a row of buttons. Android's back button closes it.

import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';
import { useTranslation } from '../i18n';
import { size, spacing } from '../theme';
import ActionButton from './ActionButton';
import { layout } from './layout';
import Text from './Text';

// Each action holds ActionButton's props, with its words under `text`. A dialog with a text
// field sits `high`, clear of the keyboard; a `snug` one gives its margins to its content.
export default function Popup({ title, onDismiss, actions, high, snug, children }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[styles.frame, high && styles.high, snug && styles.snugFrame]}
        contentContainerStyle={[theme.card, layout.narrow, layout.shrink]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[layout.shrink, styles.dialog, snug && styles.snugDialog]}
        >
          <Text variant="titleLarge" role="heading" aria-level={2} style={snug && styles.snugTitle}>
            {title}
          </Text>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          <View style={layout.columns}>
            {actions.map(({ text, ...props }) => (
              <ActionButton key={text} style={styles.action} {...props}>
                {text}
              </ActionButton>
            ))}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.lg },
  high: { justifyContent: 'flex-start' },
  dialog: { padding: spacing.lg, gap: spacing.lg },
  snugFrame: { paddingHorizontal: spacing.xs },
  snugDialog: { paddingHorizontal: spacing.sm, gap: spacing.xs },
  snugTitle: { paddingHorizontal: spacing.sm },
  body: { gap: spacing.md },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '35%', minHeight: size.shiftTarget },
});
