// The frame around the sign-in and sign-up forms. It is the first screen of a new install, so it
// carries the safety banner.

import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import ActionButton from '../../components/ActionButton';
import BrandMark from '../../components/BrandMark';
import { layout } from '../../components/layout';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import SafetyBanner from '../../components/SafetyBanner';
import { useTranslation } from '../../i18n';
import { chooseAppearance } from '../../stores/appearanceStore';

export default function WelcomePage({ form, children }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  return (
    <Page centred>
      <SafetyBanner />
      <Panel>
        <BrandMark />
        <Divider />
        <FormProvider {...form}>{children}</FormProvider>
      </Panel>
      <View style={[layout.wrap, styles.links]}>
        <ActionButton
          mode="text"
          icon="translate"
          onPress={() => chooseAppearance({ language: otherLanguage })}
        >
          {t(`common.languages.${otherLanguage}`)}
        </ActionButton>
        <ActionButton mode="text" icon="shield-lock" onPress={() => navigation.navigate('Privacy')}>
          {t('common.screens.Privacy')}
        </ActionButton>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
