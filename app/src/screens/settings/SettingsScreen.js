// Settings. Choices and switches save as they are tapped; figures have forms of their own.

import { formatYen, joinDetails } from '@andon/core/figures';
import { REGIONS } from '@andon/core/vocabulary';
import Choices, { optionsFor } from '../../components/Choices';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import SafetyBanner from '../../components/SafetyBanner';
import { LinkRow, SwitchRow } from '../../components/SettingRows';
import { useTranslation } from '../../i18n';
import { fareTableOf, saveProfile, useSettings } from '../../stores/profileStore';
import LocationSteps from '../setup/LocationSteps';
import AccountPanel from './AccountPanel';
import AppearanceChoices from './AppearanceChoices';
import PoolPanel from './PoolPanel';
import { describeTable } from './tariffTexts';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { profile } = settings;
  const link = (screen, icon, detail) => (
    <LinkRow
      icon={icon}
      title={t(`common.screens.${screen}`)}
      detail={detail}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Page>
      <SafetyBanner />
      <Panel>
        {link(
          'Pay',
          'flag-checkered',
          t('settings.paySummary', {
            goal: formatYen(profile.dailyGoalYen),
            rate: profile.payRatePct,
          }),
        )}
        {link(
          'Driver',
          'card-account-details',
          joinDetails([
            profile.driverName,
            profile.carNumber,
            t(`common.workPatterns.${profile.workPattern}`),
          ]),
        )}
        {link('Exchange', 'swap-vertical', t('settings.exchangeSummary'))}
      </Panel>
      <Panel icon="theme-light-dark" title={t('settings.display')}>
        <AppearanceChoices />
        <SwitchRow
          title={t('settings.keepAwake')}
          value={profile.keepAwake}
          onChange={(keepAwake) => saveProfile({ keepAwake })}
        />
      </Panel>
      <Panel icon="map-marker-radius" title={t('settings.regionAndFares')}>
        <Choices
          label={t('settings.region')}
          options={optionsFor(t, 'regions', REGIONS)}
          value={profile.region}
          onChange={(region) => saveProfile({ region })}
        />
        {REGIONS.map((region) => (
          <LinkRow
            key={region}
            icon="calculator-variant"
            title={t(`settings.fareTables.${region}`)}
            detail={describeTable(t, fareTableOf(settings, region))}
            onPress={() => navigation.navigate('FareTable', { region })}
          />
        ))}
      </Panel>
      <PoolPanel />
      <LocationSteps />
      <Panel>
        {link('Privacy', 'shield-lock')}
        {link('Credits', 'information')}
      </Panel>
      <AccountPanel />
    </Page>
  );
}
