// The ad interface. No provider ships with the app.

import { create } from 'zustand';

export const useAdProvider = create(() => ({ Provider: null }));

// `Provider` is a component that takes { placement }.
export const registerAdProvider = (Provider) => useAdProvider.setState({ Provider });
