// Prints a daily report, or shares it as a PDF.

import { dateOfShift } from '@andon/core/calendar';
import { paperReport } from '@andon/core/report/paper';
import { currentLanguage, formatPeriod, t } from '../i18n';
import { printPage, sharePdf } from '../services/print/printer';
import { announce } from './promptStore';

export { canSharePdf } from '../services/print/printer';

const sendTo = (destination) => async (logs, nameSpot) => {
  const words = { t, formatPeriod, nameSpot, language: currentLanguage() };
  const fileName = `${t('report.fileName', { date: dateOfShift(logs[0].shift) })}.pdf`;
  try {
    await destination(paperReport(logs, words, Date.now()), fileName);
  } catch {
    announce(t('report.printFailed'));
  }
};

export const printReport = sendTo(printPage);
export const shareReport = sendTo(sharePdf);
