// Every Japanese text that the app shows.

import about from './about.json';
import account from './account.json';
import common from './common.json';
import importProblems from './importProblems.json';
import insight from './insight.json';
import report from './report.json';
import settings from './settings.json';
import shift from './shift.json';

export default {
  ...about,
  ...account,
  ...common,
  ...insight,
  ...report,
  ...settings,
  ...shift,
  importProblems,
};
