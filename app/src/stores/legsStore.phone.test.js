import { act, create } from 'react-test-renderer';
import { shiftLog } from '../../../test/support/records';
import { expectToShow } from '../../../test/support/rendering';
import { openNodeDatabase } from '../../../test/support/sqlite';
import { createLogbook } from '../services/logbook/logbook';
import { useLegs } from './legsStore';
import { useLogbook } from './logbookStore';

const Fares = ({ since }) =>
  String(
    useLegs(since)
      .data?.flatMap((leg) => leg.fareYen ?? [])
      .sort((a, b) => a - b),
  );

test('legs follow the logbook, and reach further back only when asked', async () => {
  const logbook = await createLogbook(openNodeDatabase(), { userId: 'driver', deviceId: 'phone' });
  useLogbook.setState({ logbook });
  const record = (date, fareYen) => {
    const { shift, rides } = shiftLog({
      id: date,
      depart: `${date} 08:00`,
      minutes: 60,
      rides: [{ on: 10, off: 20, fareYen }],
    });
    return logbook.write((writer) => writer.apply({ shifts: [shift], rides }));
  };
  const expectFares = (fares) => expectToShow(screen, fares);

  await record('2026-03-10', 500);
  const screen = await act(async () => create(<Fares since="2025-06-15" />));
  await expectFares('500');

  // As on a new phone, older records arrive after the screen has opened.
  await record('2025-07-01', 600);
  await record('2025-06-10', 700);
  await record('2024-01-05', 800);
  await expectFares('500,600');
  await act(async () => screen.update(<Fares since={null} />));
  await expectFares('500,600,700,800');

  await logbook.write((writer) => writer.remove('rides', ['2025-07-01-ride-0']));
  await expectFares('500,700,800');
  act(() => screen.unmount());
});
