// The Firestore collections that the server uses. firestore.rules says which a phone may read.

export const collectionsOf = (db) => ({
  users: db.collection('users'),
  deletedAccounts: db.collection('deletedAccounts'),
  alerts: db.collection('alerts'),
  poolKeys: db.collection('poolKeys'),
  poolWaiting: db.collection('poolWaiting'),
  poolLedgers: db.collection('poolLedgers'),
  pooledCells: db.collection('pooledCells'),
  pooledPacks: db.collection('pooledPacks'),
});
