// A new driver's first settings: region and tariff, goal and pay, theme, the pool, and location.

import { FormProvider } from 'react-hook-form';
import { TARIFFS } from '@andon/core/fare/tariffs';
import { DEFAULT_PROFILE } from '@andon/core/records/blanks';
import { REGIONS } from '@andon/core/vocabulary';
import ActionButton from '../../components/ActionButton';
import Choices, { optionsFor } from '../../components/Choices';
import { ChoiceEntry, SwitchEntry } from '../../components/form/inputs';
import { chosen, useTypedForm } from '../../components/form/typedFields';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import SafetyBanner from '../../components/SafetyBanner';
import Text, { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { signOut } from '../../stores/accountActions';
import { useAppearanceChoice } from '../../stores/appearanceStore';
import { saveSetup } from '../../stores/profileStore';
import { askIfUnasked } from '../../stores/trackingStore';
import AppearanceChoices from '../settings/AppearanceChoices';
import GoalAndRateEntries, { goalAndRateFields } from '../settings/GoalAndRateEntries';
import { describeTariff, tariffOptions } from '../settings/tariffTexts';
import LocationSteps from './LocationSteps';

const fields = { ...goalAndRateFields, region: chosen, tariffId: chosen, secretMode: chosen };

export default function SetupScreen() {
  const { t } = useTranslation();
  const theme = useAppearanceChoice('theme');
  const language = useAppearanceChoice('language');
  const form = useTypedForm(fields, { ...DEFAULT_PROFILE, tariffId: null });
  const [region, tariffId] = form.watch(['region', 'tariffId']);
  const offered = TARIFFS.filter((preset) => preset.region === region);
  const tariff = offered.find((preset) => preset.id === tariffId) ?? offered[0];

  const save = form.handleSubmit(async ({ tariffId, ...profile }) => {
    if (await saveSetup({ ...profile, theme, language }, tariff.table)) await askIfUnasked();
  });

  return (
    <FormProvider {...form}>
      <Page
        footer={
          <ActionButton busy={form.formState.isSubmitting} onPress={save}>
            {t('common.save')}
          </ActionButton>
        }
      >
        <SafetyBanner />
        <Panel icon="map-marker-radius" title={t('settings.regionAndFares')}>
          <ChoiceEntry
            name="region"
            label={t('settings.region')}
            options={optionsFor(t, 'regions', REGIONS)}
          />
          <Choices
            label={t('settings.tariff')}
            options={tariffOptions(t, region)}
            value={tariff.id}
            onChange={(id) => form.setValue('tariffId', id)}
          />
          <Caption>{describeTariff(t, tariff)}</Caption>
        </Panel>
        <Panel icon="flag-checkered" title={t('common.screens.Pay')}>
          <GoalAndRateEntries />
        </Panel>
        <LocationSteps />
        <Panel icon="theme-light-dark" title={t('settings.display')}>
          <AppearanceChoices />
        </Panel>
        <Panel icon="account-group" title={t('settings.pool')}>
          <Text>{t('settings.poolExplained')}</Text>
          <SwitchEntry
            name="secretMode"
            title={t('settings.secretMode')}
            detail={t('settings.secretModeDetail')}
          />
        </Panel>
        <ActionButton mode="text" onPress={signOut}>
          {t('account.signOut')}
        </ActionButton>
      </Page>
    </FormProvider>
  );
}
