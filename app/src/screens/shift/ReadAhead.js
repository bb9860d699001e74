// Off duty there is time to read what History and Progress open with. `ref` gets, for each of the
// two, the function that hands it over.

import { useImperativeHandle } from 'react';
import { useProgress } from '../../stores/progressStore';
import { useLatestMonth, useReportsAround } from '../../stores/reportStore';

export default function ReadAhead({ ref }) {
  const history = useReportsAround(useLatestMonth());
  const progress = useProgress();
  useImperativeHandle(ref, () => ({ History: history.handOver, Progress: progress.handOver }));
  return null;
}
