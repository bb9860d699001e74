// The daily goal, and the terms that the pay estimate follows.

import { profileFields } from '@andon/core/records/schemas';
import { PAY_THRESHOLD_KINDS } from '@andon/core/vocabulary';
import { optionsFor } from '../../components/Choices';
import FormPage from '../../components/form/FormPage';
import { ChoiceEntry, NumberEntry } from '../../components/form/inputs';
import { chosen, typedAmount } from '../../components/form/typedFields';
import Panel from '../../components/Panel';
import { useTranslation } from '../../i18n';
import GoalAndRateEntries, { goalAndRateFields } from './GoalAndRateEntries';
import useProfileForm from './useProfileForm';

const fields = {
  ...goalAndRateFields,
  closingDay: typedAmount(profileFields.closingDay),
  payThresholdKind: chosen,
  payThresholdYen: typedAmount(profileFields.payThresholdYen, 0),
  payLowerRatePct: typedAmount(profileFields.payLowerRatePct, 0),
  payBaseYen: typedAmount(profileFields.payBaseYen, 0),
};

export default function PayScreen() {
  const { t } = useTranslation();
  const { form, onSave } = useProfileForm(fields);
  const kind = form.watch('payThresholdKind');
  // A field with an error stays in view, or Save would refuse for no visible reason.
  const entry = (name, applies, inputMode = 'numeric') =>
    (applies || form.formState.errors[name]) && (
      <NumberEntry name={name} label={t(`settings.${name}`)} inputMode={inputMode} />
    );

  return (
    <FormPage form={form} onSave={onSave}>
      <Panel>
        <GoalAndRateEntries />
        <NumberEntry
          name="closingDay"
          label={t('settings.closingDay')}
          hint={t('settings.closingDayHint')}
        />
      </Panel>
      <Panel>
        <ChoiceEntry
          name="payThresholdKind"
          label={t('settings.threshold')}
          options={optionsFor(t, 'thresholdKinds', PAY_THRESHOLD_KINDS)}
        />
        {entry('payThresholdYen', kind !== 'none')}
        {entry('payLowerRatePct', kind === 'lower_rate', 'decimal')}
        {entry('payBaseYen', kind === 'base_plus')}
      </Panel>
    </FormPage>
  );
}
