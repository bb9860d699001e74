import { act, create } from 'react-test-renderer';
import { expectToShow } from '../../../test/support/rendering';
import { openNodeDatabase } from '../../../test/support/sqlite';
import { createLogbook } from '../services/logbook/logbook';
import { emptyAccountStores } from './accountStore';
import { handOver, useLogbookQuery } from './logbookQuery';
import { useLogbook } from './logbookStore';
import { renameCell } from './profileStore';

const CELL = '533946113';

const read = jest.fn(async (reader) => (await reader.get('cellNames', CELL))?.name ?? 'unnamed');
let query;
let screens;

function Name() {
  query = useLogbookQuery(['name'], read);
  return query.data ?? query.error?.message ?? 'reading';
}

function openScreen() {
  act(() => void screens.push(create(<Name />)));
  return screens.at(-1);
}

async function signIn(userId) {
  const logbook = await createLogbook(openNodeDatabase(), { userId, deviceId: 'phone' });
  useLogbook.setState({ logbook });
}

const closeScreens = () => act(() => screens.forEach((screen) => screen.unmount()));

beforeEach(async () => {
  screens = [];
  read.mockClear();
  await signIn('first');
  await renameCell(CELL, 'Depot');
});

afterEach(() => {
  closeScreens();
  emptyAccountStores();
});

test('screens that ask the same share one read of each change', async () => {
  await expectToShow(openScreen(), 'Depot');
  expect(openScreen().toJSON()).toBe('Depot');
  await renameCell(CELL, 'Stand');
  for (const screen of screens) await expectToShow(screen, 'Stand');
  expect(read).toHaveBeenCalledTimes(2);
});

test('a burst of changes ends with the last one shown', async () => {
  const screen = openScreen();
  await Promise.all(['A', 'B', 'C', 'D'].map((name) => renameCell(CELL, name)));
  await expectToShow(screen, 'D');
  expect(read).toHaveBeenCalledTimes(2);
});

test.each([
  ['a change', () => renameCell(CELL, '')],
  ['another account', () => signIn('second')],
])('a screen never opens with an answer from before %s', async (_, outdate) => {
  await expectToShow(openScreen(), 'Depot');
  closeScreens();
  await outdate();
  const screen = openScreen();
  expect(screen.toJSON()).toBe('reading');
  await expectToShow(screen, 'unnamed');
});

test('an answer that was handed over shows at once, and is checked', async () => {
  handOver(['name'], 'Outdated');
  const screen = openScreen();
  expect(screen.toJSON()).toBe('Outdated');
  await expectToShow(screen, 'Depot');
});

test('a failed read takes the outdated answer away, and can be tried again', async () => {
  const screen = openScreen();
  await expectToShow(screen, 'Depot');
  read.mockRejectedValueOnce(new Error('disk'));
  await renameCell(CELL, 'Stand');
  await expectToShow(screen, 'disk');
  query.retry();
  await expectToShow(screen, 'Stand');
});
