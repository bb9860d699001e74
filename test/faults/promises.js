// What must hold once the faults have ended and the phones have gone quiet.

import assert from 'node:assert/strict';
import { groupBy } from '@andon/core/lists';
import { collectionFields } from '@andon/core/records/schemas';
import { groupIntoReports } from '@andon/core/report/regroup';
import { readReportLogs } from '../../app/src/services/logbook/shiftLogs';
import { countUnsent } from '../../app/src/services/sync/unsent';
import { readAllLogs } from './deeds';
import { versionOf } from './memoryServer';

// The field that is empty while a record is open, then the others that ending it may change.
const ENDINGS = {
  shifts: ['returnAt', 'status', 'needsReview'],
  rides: ['offAt', 'needsReview'],
  breaks: ['endAt'],
};

async function byPath(recordsOf) {
  const found = {};
  for (const collection of ['profile', ...Object.keys(collectionFields)]) {
    for (const record of await recordsOf(collection)) found[`${collection}/${record.id}`] = record;
  }
  return found;
}

function checkLastEditsKept(saved, onServer) {
  const editsByPath = groupBy(saved, ({ collection, record }) => `${collection}/${record.id}`);
  assert.deepEqual(Object.keys(onServer).sort(), [...editsByPath.keys()].sort());

  for (const [path, edits] of editsByPath) {
    const later = (a, b) => (versionOf(a.record) > versionOf(b.record) ? a : b);
    const { collection, record } = edits.reduce(later);
    const ending = ENDINGS[collection] ?? [];
    const mayDiffer = record[ending[0]] === null ? [...ending, 'deviceId'] : [];
    const ended = Object.fromEntries(mayDiffer.map((field) => [field, onServer[path][field]]));
    assert.deepEqual(onServer[path], { ...record, ...ended });
  }
}

function checkNothingLeftOpen(logs) {
  const active = logs.filter(({ shift }) => shift.status === 'active');
  assert(active.length <= 1, 'More than one shift is active.');
  for (const log of logs) {
    const allowed = active.includes(log) ? 1 : 0;
    assert(log.rides.filter((ride) => ride.offAt === null).length <= allowed, 'A ride is open.');
    assert(log.breaks.filter((rest) => rest.endAt === null).length <= allowed, 'A break is open.');
  }
}

async function checkEachInOneReport(reader, logs) {
  const shown = [];
  for (const [{ shift }] of groupIntoReports(logs)) {
    const report = await readReportLogs(reader, shift.reportId);
    shown.push(...report.flatMap((log) => [log.shift, ...log.rides]));
  }
  for (const { id } of [...(await reader.all('shifts')), ...(await reader.all('rides'))]) {
    const times = shown.filter((record) => record.id === id).length;
    assert.equal(times, 1, `${id} is in ${times} reports.`);
  }
}

// `saved` lists every { collection, record } that a phone confirmed to its driver.
export async function checkPromises({ server, phones, saved }) {
  const onServer = await byPath(server.recordsOf);
  checkLastEditsKept(saved, onServer);
  for (const { logbook } of phones) {
    await logbook.read(async (reader) => {
      assert.deepEqual(await countUnsent(reader), { pending: 0, failed: 0 });
      assert.deepEqual(
        await byPath((name) => reader.select('WHERE collection = ?', name)),
        onServer,
      );
      const logs = await readAllLogs(reader);
      checkNothingLeftOpen(logs);
      await checkEachInOneReport(reader, logs);
    });
  }
}
