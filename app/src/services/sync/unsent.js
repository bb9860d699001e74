// What the server has not acknowledged yet, for the badge. It loads no Firebase code.

// The profile's fields are one document.
export async function countUnsent({ database }) {
  const rows = await database.getAllAsync(
    `SELECT syncState, count(*) - (
       SELECT max(count(*) - 1, 0) FROM records AS field
       WHERE collection = 'profile' AND field.syncState = unsent.syncState
     ) AS documents
     FROM records AS unsent INDEXED BY records_unsent
     WHERE syncState != 'synced' GROUP BY syncState`,
  );
  const counts = Object.fromEntries(rows.map((row) => [row.syncState, row.documents]));
  return { pending: 0, failed: 0, ...counts };
}
