// A scrolling page, centred at a comfortable width and clear of the keyboard and the home bar.

import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { layout } from './layout';

// `footer` stays in view below the scrolling part.
export default function Page({ wide, centred, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const width = wide ? layout.wide : layout.narrow;
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, width, centred && styles.centred]}
      >
        {children}
        {!footer && <View style={{ height: bottom }} />}
      </ScrollView>
      {footer && <View style={[styles.footer, width, { marginBottom: bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  centred: { justifyContent: 'center' },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
