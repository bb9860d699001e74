// The secret mode switch, beside exactly what the pool is sent for each ride.

import { View } from 'react-native';
import { layout } from '../../components/layout';
import Panel from '../../components/Panel';
import { SwitchRow } from '../../components/SettingRows';
import Tag from '../../components/Tag';
import Text, { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { saveProfile, useProfile } from '../../stores/profileStore';

export default function PoolPanel() {
  const { t } = useTranslation();
  const { secretMode } = useProfile();
  return (
    <Panel icon="account-group" title={t('settings.pool')}>
      <SwitchRow
        title={t('settings.secretMode')}
        detail={t('settings.secretModeDetail')}
        value={secretMode}
        onChange={(on) => saveProfile({ secretMode: on })}
      />
      <Text>{t(secretMode ? 'settings.nothingSent' : 'settings.whatIsSent')}</Text>
      {!secretMode && (
        <>
          <View style={layout.wrap}>
            {Object.values(t('settings.sentFields', { returnObjects: true })).map((field) => (
              <Tag key={field} tint="info">
                {field}
              </Tag>
            ))}
          </View>
          <Caption>{t('settings.whatIsNotSent')}</Caption>
        </>
      )}
    </Panel>
  );
}
