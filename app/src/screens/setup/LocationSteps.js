// Explains what location is used for, then asks for it: "While using" first, then "Always".

import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Glyph from '../../components/Glyph';
import { layout } from '../../components/layout';
import LocationNotice from '../../components/LocationNotice';
import Panel from '../../components/Panel';
import Text, { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import {
  askAlways,
  askWhileUsing,
  canTrackInBackground,
  useLocationAccess,
} from '../../stores/trackingStore';

function Step({ done, doneText, children, ...props }) {
  if (!done) {
    return (
      <ActionButton mode="tonal" {...props}>
        {children}
      </ActionButton>
    );
  }
  return (
    <View style={layout.row}>
      <Glyph name="check-circle" tone="gain" />
      <Text variant="titleSmall" style={layout.fill}>
        {doneText}
      </Text>
    </View>
  );
}

export default function LocationSteps() {
  const { t } = useTranslation();
  const { access } = useLocationAccess();
  const allowed = access === 'while_using' || access === 'always';
  const blocked = access !== null && access !== 'unasked' && !allowed;

  return (
    <Panel icon="crosshairs-gps" title={t('location.title')}>
      <Text>{t('location.explained')}</Text>
      {blocked ? (
        <LocationNotice access={access} />
      ) : (
        <Step done={allowed} doneText={t('location.whileUsingDone')} onPress={askWhileUsing}>
          {t('location.askWhileUsing')}
        </Step>
      )}
      {canTrackInBackground ? (
        <Step
          done={access === 'always'}
          doneText={t('location.alwaysDone')}
          disabled={!allowed}
          onPress={askAlways}
        >
          {t('location.askAlways')}
        </Step>
      ) : (
        <Caption>{t('location.noAlwaysInBrowser')}</Caption>
      )}
    </Panel>
  );
}
