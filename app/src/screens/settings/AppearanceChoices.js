// Theme and language. Each takes effect as it is tapped.

import { LANGUAGES, THEMES } from '@andon/core/vocabulary';
import Choices, { optionsFor } from '../../components/Choices';
import { useTranslation } from '../../i18n';
import { chooseAppearance, useAppearanceChoice } from '../../stores/appearanceStore';

export default function AppearanceChoices() {
  const { t } = useTranslation();
  return (
    <>
      <Choices
        label={t('settings.theme')}
        options={optionsFor(t, 'themes', THEMES)}
        value={useAppearanceChoice('theme')}
        onChange={(theme) => chooseAppearance({ theme })}
      />
      <Choices
        label={t('settings.language')}
        options={optionsFor(t, 'languages', LANGUAGES)}
        value={useAppearanceChoice('language')}
        onChange={(language) => chooseAppearance({ language })}
      />
    </>
  );
}
