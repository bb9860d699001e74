// The demo driver's login. It exists only in the local emulators.

export const DEMO_LOGIN = { email: 'demo@example.com', password: 'demo-driver' };
