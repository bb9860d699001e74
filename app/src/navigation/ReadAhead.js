// Stands beside the links to History and Progress, and reads what they open with.

import { useProgress } from '../stores/progressStore';
import { useLatestMonth, useReportsAround } from '../stores/reportStore';

export default function ReadAhead() {
  useReportsAround(useLatestMonth());
  useProgress();
  return null;
}
