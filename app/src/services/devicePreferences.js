// What this phone remembers outside any account's database: who is signed in, and its own id.

import AsyncStorage from '@react-native-async-storage/async-storage';

export const readPreference = async (key) => JSON.parse(await AsyncStorage.getItem(key));

export const savePreference = (key, value) =>
  value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
