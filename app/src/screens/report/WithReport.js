// Reads a report and hands its shift logs to `children`, or says why it cannot.

import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import ActionButton from '../../components/ActionButton';
import Placard, { Unanswered } from '../../components/Placard';
import { useTranslation } from '../../i18n';
import { useReport } from '../../stores/reportStore';

export function Gone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Placard icon="clipboard-off-outline" title={t('report.gone')} detail={t('report.goneDetail')}>
      <ActionButton onPress={() => navigation.popTo('History')}>
        {t('common.screens.History')}
      </ActionButton>
    </Placard>
  );
}

// A form asks to `hold` the last logs that it saw, so that a merge on another phone cannot close
// it under the driver's fingers.
export default function WithReport({ reportId, hold, children }) {
  const query = useReport(reportId);
  const shown = useRef();
  if (!hold || query.data?.length || !shown.current) shown.current = query.data;
  if (!shown.current) return <Unanswered query={query} />;
  return shown.current.length > 0 ? children(shown.current) : <Gone />;
}
