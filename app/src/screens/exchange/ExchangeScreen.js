// Brings a driver's past records in from CSV, and takes all of them out again.

import ActionButton from '../../components/ActionButton';
import Meter from '../../components/Meter';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import Text from '../../components/Text';
import { useTranslation } from '../../i18n';
import { exportAll } from '../../stores/exchangeActions';
import { useDutyState } from '../../stores/shiftStore';
import { useSync } from '../../stores/syncStore';
import ImportPanel from './ImportPanel';
import useJob from './useJob';

export default function ExchangeScreen() {
  const { t } = useTranslation();
  const restoring = useSync((state) => state.restore !== null);
  const onDuty = useDutyState() !== 'off';
  // Half a logbook cannot tell which days are already recorded, and a press would have to wait
  // behind an import's one long transaction.
  const obstacle = (restoring && 'stillRestoring') || (onDuty && 'notOnDuty');
  const job = useJob();
  return (
    <Page>
      {obstacle ? <Notice tint="warning">{t(`exchange.${obstacle}`)}</Notice> : <ImportPanel />}
      <Panel icon="tray-arrow-up" title={t('exchange.export')}>
        <Text>{t('exchange.exportExplained')}</Text>
        {job.busy && <Meter share={job.share} label={t('exchange.export')} tone="chart" />}
        {job.error && <Notice tint="error">{t('exchange.exportFailed')}</Notice>}
        <ActionButton mode="tonal" busy={job.busy} onPress={() => job.run(exportAll)}>
          {t('exchange.exportCsv')}
        </ActionButton>
      </Panel>
    </Page>
  );
}
