// Corrects or deletes one shift of a report.

import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { ask } from '../../stores/promptStore';
import { deleteShift } from '../../stores/reportStore';
import ShiftForm from './ShiftForm';
import WithReport, { Gone } from './WithReport';

function ShiftEditor({ logs, route, navigation }) {
  const { t } = useTranslation();
  const [log] = useState(() => logs.find(({ shift }) => shift.id === route.params.shiftId));
  if (!log) return <Gone />;

  async function confirmDelete() {
    const confirmed = await ask({
      title: t('report.deleteShiftTitle'),
      body: t('report.deleteShiftBody'),
      confirmLabel: t('report.deleteShift'),
      destructive: true,
    });
    return confirmed && deleteShift(log.shift.id);
  }

  return (
    <ShiftForm
      log={log}
      logs={logs}
      onDelete={log.shift.status === 'closed' && confirmDelete}
      onDeleted={logs.length === 1 ? () => navigation.pop(2) : undefined}
    />
  );
}

export default function ShiftScreen(props) {
  return (
    <WithReport hold reportId={props.route.params.reportId}>
      {(logs) => <ShiftEditor logs={logs} {...props} />}
    </WithReport>
  );
}
