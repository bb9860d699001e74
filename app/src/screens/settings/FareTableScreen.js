// Edits one region's fare table, from a published tariff or figure by figure.

import * as v from 'valibot';
import { clockOf, instantOn } from '@andon/core/calendar';
import { TARIFFS } from '@andon/core/fare/tariffs';
import { fareTableFields } from '@andon/core/records/schemas';
import { NIGHT_RULES, REGIONS } from '@andon/core/vocabulary';
import Choices, { optionsFor } from '../../components/Choices';
import FormPage from '../../components/form/FormPage';
import { ChoiceEntry, ClockEntry, NumberEntry, Pair } from '../../components/form/inputs';
import { chosen, typedAmount, typedClock, useTypedForm } from '../../components/form/typedFields';
import Panel from '../../components/Panel';
import { Caption } from '../../components/Text';
import { useTranslation } from '../../i18n';
import { fareTableOf, saveFareTable, useSettings } from '../../stores/profileStore';
import { describeTariff, tariffOptions } from './tariffTexts';
import WorkedFares, { EXAMPLE_DATE } from './WorkedFares';

const AMOUNTS = [
  'baseYen',
  'baseM',
  'stepYen',
  'stepM',
  'nightPct',
  'timeChargeS',
  'discountPct',
  'discountAboveYen',
];

const clockText = v.pipe(
  typedClock(),
  v.transform((minutes) => clockOf(instantOn(EXAMPLE_DATE, minutes))),
);

const fields = {
  ...Object.fromEntries(AMOUNTS.map((name) => [name, typedAmount(fareTableFields[name])])),
  region: chosen,
  nightStart: clockText,
  nightEnd: clockText,
  nightRule: chosen,
};

export default function FareTableScreen({ route }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const stored = fareTableOf(
    settings,
    REGIONS.find((region) => region === route.params.region),
  );
  const form = useTypedForm(fields, stored);
  const { success, output: table } = v.safeParse(v.object(fields), form.watch());
  const preset = TARIFFS.find((tariff) =>
    Object.entries(tariff.table).every(([name, value]) => table[name] === value),
  );

  function applyPreset(id) {
    for (const [name, value] of Object.entries(TARIFFS.find((tariff) => tariff.id === id).table)) {
      form.setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
    }
  }

  const entry = (name, hint) => (
    <NumberEntry name={name} label={t(`settings.table.${name}`)} hint={hint} />
  );

  return (
    <FormPage form={form} onSave={saveFareTable}>
      <Panel title={t(`settings.fareTables.${stored.region}`)}>
        <Choices
          label={t('settings.tariff')}
          options={tariffOptions(t, stored.region)}
          value={preset?.id}
          onChange={applyPreset}
        />
        <Caption>{preset ? describeTariff(t, preset) : t('settings.ownTable')}</Caption>
      </Panel>
      <Panel title={t('settings.table.distanceAndTime')}>
        <Pair>
          {entry('baseYen')}
          {entry('baseM')}
        </Pair>
        <Pair>
          {entry('stepYen')}
          {entry('stepM')}
        </Pair>
        {entry('timeChargeS', t('settings.table.timeChargeHint'))}
      </Panel>
      <Panel title={t('settings.table.night')}>
        {entry('nightPct')}
        <Pair>
          <ClockEntry name="nightStart" label={t('settings.table.nightStart')} />
          <ClockEntry name="nightEnd" label={t('settings.table.nightEnd')} />
        </Pair>
        <ChoiceEntry
          name="nightRule"
          label={t('settings.table.nightRule')}
          options={optionsFor(t, 'nightRules', NIGHT_RULES)}
        />
      </Panel>
      <Panel title={t('settings.table.discount')}>
        <Pair>
          {entry('discountPct')}
          {entry('discountAboveYen')}
        </Pair>
      </Panel>
      {success && <WorkedFares table={table} />}
    </FormPage>
  );
}
