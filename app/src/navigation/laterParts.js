// All that `later` can load.

// Set up now, while the app is idle, instead of at the first press or list.
import '@andon/core/records/validation';
import '@shopify/flash-list';
import 'expo-haptics';
import 'uuid';
import '../components/ActionButton';

export { default as Prompts } from '../components/Prompts';
export { default as CreditsScreen } from '../screens/about/CreditsScreen';
export { default as PrivacyScreen } from '../screens/about/PrivacyScreen';
export { default as DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
export { default as FetchingScreen } from '../screens/account/FetchingScreen';
export { default as RenewSessionScreen } from '../screens/account/RenewSessionScreen';
export { default as SignInScreen } from '../screens/account/SignInScreen';
export { default as SignUpScreen } from '../screens/account/SignUpScreen';
export { default as AnalysisScreen } from '../screens/analysis/AnalysisScreen';
export { default as ExchangeScreen } from '../screens/exchange/ExchangeScreen';
export { default as HistoryScreen } from '../screens/history/HistoryScreen';
export { default as ProgressScreen } from '../screens/progress/ProgressScreen';
export { default as BreakScreen } from '../screens/report/BreakScreen';
export { default as PastShiftScreen } from '../screens/report/PastShiftScreen';
export { default as ReportScreen } from '../screens/report/ReportScreen';
export { default as RideScreen } from '../screens/report/RideScreen';
export { default as ShiftScreen } from '../screens/report/ShiftScreen';
export { default as DriverScreen } from '../screens/settings/DriverScreen';
export { default as FareTableScreen } from '../screens/settings/FareTableScreen';
export { default as PayScreen } from '../screens/settings/PayScreen';
export { default as SettingsScreen } from '../screens/settings/SettingsScreen';
export { default as SetupScreen } from '../screens/setup/SetupScreen';
export { default as LateReturnPopup } from '../screens/shift/LateReturnPopup';
export { default as ShiftSheets } from '../screens/shift/sheets/ShiftSheets';
export { default as SuggestionCard } from '../screens/shift/SuggestionCard';
export { default as ReadAhead } from './ReadAhead';
