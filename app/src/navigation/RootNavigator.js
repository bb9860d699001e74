// Chooses which screens exist: sign-in, Setup, or the app itself with its side menu.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { joinDetails } from '@andon/core/figures';
import { APP_NAME } from '../branding';
import CrashGuard from '../components/CrashGuard';
import { layout } from '../components/layout';
import { useTranslation } from '../i18n';
import LaunchFailedScreen from '../screens/account/LaunchFailedScreen';
import { afterPaint, useSettled } from '../stores/afterPaint';
import { usePrompts } from '../stores/promptStore';
import { useLaunched } from '../stores/sessionStore';
import { useStage } from '../stores/stageStore';
import { later, loadLaterParts } from './later';
import { linkingFor } from './linking';
import { useMenu } from './menuState';
import { STAGES } from './routes';
import SideMenu from './SideMenu';

const Prompts = later('Prompts');
const Stack = createNativeStackNavigator();

// The height of what a screen keeps at its bottom: Home's two rows of buttons, or a form's Save.
const HOME_BUTTONS = 176;
const FORM_BUTTON = 68;

function PromptsAboveButtons() {
  const atHome = useMenu((state) => state.routeName === 'Home');
  const wanted = usePrompts(({ message, question }) => Boolean(message || question));
  return (
    <CrashGuard part>
      {wanted && <Prompts clearance={atHome ? HOME_BUTTONS : FORM_BUTTON} />}
    </CrashGuard>
  );
}

const Screens = memo(function Screens({ stage }) {
  const { t, language } = useTranslation();
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const noteRoute = () => useMenu.setState({ routeName: navigation.getCurrentRoute().name });
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigation}
      linking={useMemo(() => linkingFor(stage), [stage])}
      theme={useMemo(
        () => ({ ...base, colors: { ...base.colors, background: colors.background } }),
        [base, colors.background],
      )}
      documentTitle={{
        formatter: (_, route) =>
          joinDetails([route && t(`common.screens.${route.name}`), APP_NAME[language]]),
      }}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      <View style={styles.beside}>
        {stage === 'working' && <SideMenu navigation={navigation} />}
        <View role="main" style={layout.fill}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {STAGES[stage].map((screen) => (
              <Stack.Screen key={screen.name} name={screen.name} component={screen.Framed} />
            ))}
          </Stack.Navigator>
          <PromptsAboveButtons />
        </View>
      </View>
    </NavigationContainer>
  );
});

export default function RootNavigator() {
  const stage = useStage();
  const { language } = useTranslation();
  const { colors } = useTheme();
  // The database's thread needs this one free for a moment in order to start.
  const started = useSettled(0);
  const launched = useLaunched();
  const shown = stage in STAGES && (started || launched);

  // Fetched now, so that every screen still opens if the network drops later.
  useEffect(
    () => (launched ? afterPaint(() => loadLaterParts().catch(() => {}), 0) : undefined),
    [launched],
  );

  return (
    <View lang={language} style={[layout.fill, { backgroundColor: colors.background }]}>
      {stage === 'failed' && <LaunchFailedScreen />}
      {shown && <Screens key={stage} stage={stage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
});
