// Picks a file, shows what it would add, and adds it when the driver agrees.

import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { formatCount, formatYen } from '@andon/core/figures';
import ActionButton from '../../components/ActionButton';
import FigureLine from '../../components/FigureLine';
import DateEntry, { typedDate } from '../../components/form/DateEntry';
import { useTypedForm } from '../../components/form/typedFields';
import Meter from '../../components/Meter';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Text, { Caption } from '../../components/Text';
import { formatPeriod, useTranslation } from '../../i18n';
import { importPreviewed, pickFile, previewFile } from '../../stores/exchangeActions';
import { describeFailedSave } from '../../stores/logbookStore';
import useJob from './useJob';

function DateQuestion({ onAnswer }) {
  const { t } = useTranslation();
  const form = useTypedForm({ date: typedDate }, {});
  return (
    <FormProvider {...form}>
      <Notice>{t('importProblems.needs_date')}</Notice>
      <DateEntry name="date" label={t('report.date')} />
      <ActionButton onPress={form.handleSubmit(({ date }) => onAnswer(date))}>
        {t('exchange.useDate')}
      </ActionButton>
    </FormProvider>
  );
}

function Problems({ error }) {
  const { t } = useTranslation();
  if (!error.problems) return <Notice tint="error">{describeFailedSave(error)}</Notice>;
  const lines = error.problems.map((problem) =>
    t(`importProblems.${problem.code}`, { replace: problem }),
  );
  const more = error.problemCount - lines.length;
  return (
    <Notice tint="error">
      {[
        t('exchange.nothingAdded'),
        ...lines,
        ...(more > 0 ? [t('exchange.moreProblems', { more })] : []),
      ].join('\n\n')}
    </Notice>
  );
}

function Preview({ preview, onImport }) {
  const { t } = useTranslation();
  const { fromDate, toDate, alreadyThere, ignoredColumns } = preview;
  return (
    <>
      {fromDate && <Text>{formatPeriod({ from: fromDate, to: toDate }, 'dated')}</Text>}
      <FigureLine label={t('exchange.days')} value={formatCount(preview.days)} />
      <FigureLine label={t('report.totals.rides')} value={formatCount(preview.rides)} />
      <FigureLine label={t('exchange.breaks')} value={formatCount(preview.breaks)} />
      <FigureLine label={t('report.totals.revenue')} value={formatYen(preview.revenueYen)} />
      {alreadyThere > 0 && <Caption>{t('exchange.alreadyThere', { count: alreadyThere })}</Caption>}
      {ignoredColumns.length > 0 && (
        <Notice tint="warning">
          {t('exchange.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        </Notice>
      )}
      {preview.records > 0 ? (
        <ActionButton onPress={onImport}>{t('exchange.addToLogbook')}</ActionButton>
      ) : (
        <Notice>{t('exchange.nothingNew')}</Notice>
      )}
    </>
  );
}

export default function ImportPanel() {
  const { t } = useTranslation();
  const job = useJob();
  const [{ file, preview, added }, setStep] = useState({});
  const needsDate = job.error?.problems?.[0].code === 'needs_date';

  const read = (getFile, date) =>
    job.run(async (options) => {
      const chosen = await getFile();
      if (!chosen) return;
      setStep({ file: chosen });
      setStep({ file: chosen, preview: await previewFile(chosen, { ...options, date }) });
    });
  const commit = () =>
    job.run(async (options) => setStep({ added: await importPreviewed(preview, options) }));

  return (
    <Panel icon="tray-arrow-down" title={t('exchange.import')}>
      {file ? (
        <Text variant="titleSmall">{file.name}</Text>
      ) : (
        <Text>{t('exchange.importExplained')}</Text>
      )}
      {job.busy && <Meter share={job.share} label={t('exchange.import')} tone="chart" />}
      {needsDate && <DateQuestion onAnswer={(date) => read(() => file, date)} />}
      {job.error && !needsDate && <Problems error={job.error} />}
      {preview && !job.busy && <Preview preview={preview} onImport={commit} />}
      {added && (
        <Notice tint="good" icon="check-circle">
          {t('exchange.added', { count: added.days, revenue: formatYen(added.revenueYen) })}
        </Notice>
      )}
      <ActionButton mode="tonal" busy={job.busy} onPress={() => read(pickFile)}>
        {t('exchange.chooseFile')}
      </ActionButton>
    </Panel>
  );
}
