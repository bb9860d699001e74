// The name and car that head each new daily report, and the pattern that sets the duty limits.

import { DUTY_LIMITS } from '@andon/core/progress/dutyLimits';
import { profileFields } from '@andon/core/records/schemas';
import { WORK_PATTERNS } from '@andon/core/vocabulary';
import { optionsFor } from '../../components/Choices';
import FormPage from '../../components/form/FormPage';
import { ChoiceEntry, TextEntry } from '../../components/form/inputs';
import { chosen, typedText } from '../../components/form/typedFields';
import Panel from '../../components/Panel';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import useProfileForm from './useProfileForm';

const fields = {
  driverName: typedText(profileFields.driverName),
  carNumber: typedText(profileFields.carNumber),
  workPattern: chosen,
};

export default function DriverScreen() {
  const { t } = useTranslation();
  const { form, onSave } = useProfileForm(fields);
  const pattern = form.watch('workPattern');
  return (
    <FormPage form={form} onSave={onSave}>
      <Panel>
        <TextEntry name="driverName" label={t('report.driverName')} autoComplete="name" />
        <TextEntry name="carNumber" label={t('report.carNumber')} hint={t('settings.driverHint')} />
      </Panel>
      <Panel>
        <ChoiceEntry
          name="workPattern"
          label={t('settings.workPattern')}
          options={optionsFor(t, 'workPatterns', WORK_PATTERNS)}
        />
        <Caption>{t(`progress.limits.${pattern}`, DUTY_LIMITS[pattern])}</Caption>
      </Panel>
    </FormPage>
  );
}
