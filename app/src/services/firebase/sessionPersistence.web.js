// Where Firebase Auth keeps its session in a browser.

export { browserLocalPersistence as sessionPersistence } from 'firebase/auth';
