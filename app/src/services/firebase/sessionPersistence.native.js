// Where Firebase Auth keeps its session on a phone.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

export const sessionPersistence = getReactNativePersistence(AsyncStorage);
