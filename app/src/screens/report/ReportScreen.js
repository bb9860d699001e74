// The daily report: the paper form's head, rows and foot. A tap on a row corrects it.

import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { footGroups } from '@andon/core/report/lines';
import { reportRows } from '@andon/core/report/rows';
import { reportTotals } from '@andon/core/report/totals';
import ActionButton from '../../components/ActionButton';
import FigureLine from '../../components/FigureLine';
import { layout } from '../../components/layout';
import ListPage from '../../components/ListPage';
import Panel from '../../components/Panel';
import { useTranslation } from '../../i18n';
import { useNow } from '../../stores/clock';
import { useSettled } from '../../stores/afterPaint';
import ReportHead from './ReportHead';
import ReportRow from './ReportRow';
import WithReport from './WithReport';

const GROUP_ICONS = { takings: 'currency-jpy', payments: 'cash-multiple', driving: 'road-variant' };

function ReportFoot({ totals, open }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.columns}>
        <ActionButton mode="raised" icon="plus" style={layout.fill} onPress={() => open('Ride')}>
          {t('report.addRide')}
        </ActionButton>
        <ActionButton mode="raised" icon="plus" style={layout.fill} onPress={() => open('Break')}>
          {t('report.addBreak')}
        </ActionButton>
      </View>
      {/* Below the fold, so the rows need not wait for it. */}
      {useSettled() &&
        footGroups(totals, t).map(({ key, title, lines }) => (
          <Panel key={key} icon={GROUP_ICONS[key]} title={title}>
            <View style={layout.stack}>
              {lines.map((line) => (
                <FigureLine key={line.label} {...line} />
              ))}
            </View>
          </Panel>
        ))}
    </>
  );
}

function Report({ logs, open }) {
  const totals = reportTotals(logs, useNow());
  const rows = useMemo(() => reportRows(logs), [logs]);
  return (
    <ListPage
      header={<ReportHead logs={logs} totals={totals} open={open} />}
      items={rows}
      heightOf={(row) => (row.ride ? 100 : 48)}
      renderItem={(row) => <ReportRow row={row} open={open} />}
      footer={<ReportFoot totals={totals} open={open} />}
    />
  );
}

export default function ReportScreen({ route, navigation }) {
  const { reportId } = route.params;
  const open = useCallback(
    (screen, params) => navigation.navigate(screen, { reportId, ...params }),
    [navigation, reportId],
  );
  return (
    <WithReport reportId={reportId}>{(logs) => <Report logs={logs} open={open} />}</WithReport>
  );
}
