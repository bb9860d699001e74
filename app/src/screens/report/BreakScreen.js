// Corrects a break or adds one by hand.

import { useState } from 'react';
import { newBreak } from '@andon/core/records/blanks';
import { breakFields } from '@andon/core/records/schemas';
import { breakSpot } from '@andon/core/report/rows';
import { recordsOf } from '@andon/core/shift/shiftLog';
import FormPage from '../../components/form/FormPage';
import { ClockEntry, Pair, TextEntry } from '../../components/form/inputs';
import {
  changedFields,
  chosen,
  typedClock,
  typedText,
  useTypedForm,
} from '../../components/form/typedFields';
import Panel from '../../components/Panel';
import { useTranslation } from '../../i18n';
import { usePlaceNames } from '../../stores/placeNames';
import { deleteRow, newId, saveRow } from '../../stores/reportStore';
import { clockText, settleTimes } from './rowForm';
import ShiftChoice from './ShiftChoice';
import WithReport, { Gone } from './WithReport';

const fields = {
  shiftId: chosen,
  from: typedClock(),
  to: typedClock(),
  place: typedText(breakFields.place),
};

function BreakForm({ logs, breakId }) {
  const { t } = useTranslation();
  const { nameSpot } = usePlaceNames();
  const [rest] = useState(() =>
    breakId
      ? recordsOf(logs).breaks.find(({ id }) => id === breakId)
      : newBreak({ id: newId(), shiftId: logs[0].shift.id, startAt: null }),
  );
  const recorded = { from: rest?.startAt, to: rest?.endAt };
  const form = useTypedForm(fields, {
    ...rest,
    from: clockText(recorded.from),
    to: clockText(recorded.to),
  });
  if (!rest) return <Gone />;

  function save({ shiftId, place, ...typed }) {
    const span = settleTimes(form, logs, { id: rest.id, shiftId, typed, recorded });
    const values = { shiftId, place, startAt: span.from, endAt: span.to };
    return span && saveRow('breaks', rest, changedFields(rest, values));
  }

  return (
    <FormPage
      form={form}
      onSave={save}
      onDelete={breakId && (() => deleteRow('breaks', breakId))}
      deleteLabel={t('report.deleteBreak')}
    >
      <Panel>
        {!breakId && <ShiftChoice logs={logs} />}
        <Pair>
          <ClockEntry name="from" label={t('report.breakStart')} />
          <ClockEntry name="to" label={t('report.breakEnd')} />
        </Pair>
        <TextEntry name="place" label={t('report.place')} placeholder={nameSpot(breakSpot(rest))} />
      </Panel>
    </FormPage>
  );
}

export default function BreakScreen({ route }) {
  const { reportId, breakId } = route.params;
  return (
    <WithReport hold reportId={reportId}>
      {(logs) => <BreakForm logs={logs} breakId={breakId} />}
    </WithReport>
  );
}
