import { act, create } from 'react-test-renderer';
import AdStandIn from '../../../dev/adStandIn';
import { shiftLog } from '../../../test/support/records';
import { registerAdProvider } from '../stores/adStore';
import { useShift } from '../stores/shiftStore';
import AdSlot from './AdSlot';

test.each([
  ['off duty', null, [{ placement: 'history' }]],
  ['vacant', shiftLog({ depart: '2026-03-10 08:00' }), []],
  ['occupied', shiftLog({ depart: '2026-03-10 08:00', rides: [{ on: 5 }] }), []],
])('what an ad provider is told while %s', async (state, log, told) => {
  registerAdProvider(AdStandIn);
  useShift.setState({ log });
  const slot = await act(async () => create(<AdSlot placement="history" />));
  expect(slot.root.findAllByType(AdStandIn).map((ad) => ad.props)).toEqual(told);
  act(() => slot.unmount());
});
