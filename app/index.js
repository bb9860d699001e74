// The entry point. The location task is defined here because it can run with no screen mounted.

import './src/services/tracking/backgroundTask';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
