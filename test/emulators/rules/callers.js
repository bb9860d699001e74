// Callers of a project that has only the rules, and documents as the app writes them.

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { toProfileDocument } from '@andon/core/records/profileDocument';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

let project;

beforeAll(async () => {
  setLogLevel('silent');
  project = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});
beforeEach(() => project.clearFirestore());
afterAll(() => project.cleanup());

// Each caller connects once: a connection costs more than a test.
const callers = {};
export const signedInAs = (uid) => (callers[uid] ??= project.authenticatedContext(uid).firestore());
export const signedOut = () => (callers.nobody ??= project.unauthenticatedContext().firestore());

export const serverWrites = (path, fields) =>
  project.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), fields));

const VERSION = { editedAt: 1000, deviceId: 'phone-m' };

export const recordEdit = (record) => ({ ...VERSION, updatedAt: serverTimestamp(), ...record });

export const profileEdit = (fields, version) => ({
  ...toProfileDocument(
    Object.entries(fields).map(([id, value]) => ({ id, value, ...VERSION, ...version })),
  ),
  updatedAt: serverTimestamp(),
});

// Any failure other than a refusal fails the test.
export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
