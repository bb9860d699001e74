// Shows the app's one short message and its one question.

import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useTranslation } from '../i18n';
import { dismissMessage, usePrompts } from '../stores/promptStore';
import { size } from '../theme';
import { layout } from './layout';
import Popup from './Popup';
import Text from './Text';

const MESSAGE_MS = 8000;

// The message floats `clearance` above the bottom, so that it covers no main button.
export default function Prompts({ clearance }) {
  const { t } = useTranslation();
  const { message, question } = usePrompts();
  return (
    <>
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={MESSAGE_MS}
          onDismiss={dismissMessage}
          action={message.action && { ...message.action, contentStyle: styles.action }}
          wrapperStyle={[layout.narrow, { bottom: clearance }]}
        >
          {message.text}
        </Snackbar>
      )}
      {question && (
        <Popup
          title={question.title}
          onDismiss={() => question.answer(false)}
          actions={[
            { text: t('common.cancel'), mode: 'tonal', onPress: () => question.answer(false) },
            {
              text: question.confirmLabel,
              mode: question.destructive ? 'danger' : 'filled',
              onPress: () => question.answer(true),
            },
          ]}
        >
          <Text variant="bodyLarge">{question.body}</Text>
        </Popup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: size.target, minWidth: size.target },
});
