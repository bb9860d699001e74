// The daily goal and the pay rate, as Setup and Settings both ask for them.

import { profileFields } from '@andon/core/records/schemas';
import { NumberEntry, Pair, SwitchEntry } from '../../components/form/inputs';
import { chosen, typedAmount } from '../../components/form/typedFields';
import { useTranslation } from '../../i18n';

export const goalAndRateFields = {
  dailyGoalYen: typedAmount(profileFields.dailyGoalYen),
  payRatePct: typedAmount(profileFields.payRatePct),
  payBeforeTax: chosen,
};

export default function GoalAndRateEntries() {
  const { t } = useTranslation();
  return (
    <>
      <Pair>
        <NumberEntry name="dailyGoalYen" label={t('settings.dailyGoal')} />
        <NumberEntry name="payRatePct" label={t('settings.payRate')} inputMode="decimal" />
      </Pair>
      <SwitchEntry
        name="payBeforeTax"
        title={t('settings.payBeforeTax')}
        detail={t('settings.payBeforeTaxDetail')}
      />
    </>
  );
}
