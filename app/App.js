// The root of the app: it only assembles the providers.

import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';
import CrashGuard from './src/components/CrashGuard';
import Glyph from './src/components/Glyph';
import RootNavigator from './src/navigation/RootNavigator';
import { useAppearance } from './src/stores/appearanceStore';
import { launch } from './src/stores/sessionStore';

// Before React's first render, so that the database opens while that runs.
launch();

const paperSettings = { icon: (props) => <Glyph {...props} /> };

export default function App() {
  const theme = useAppearance();

  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      <StatusBar style="light" />
      <CrashGuard>
        <RootNavigator />
      </CrashGuard>
    </PaperProvider>
  );
}
