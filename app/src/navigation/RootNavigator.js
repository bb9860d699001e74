// Chooses which screens exist: sign-in, Setup, or the app itself with its side menu.

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { APP_NAME } from '../branding';
import CrashGuard from '../components/CrashGuard';
import { layout } from '../components/layout';
import Prompts from '../components/Prompts';
import { useTranslation } from '../i18n';
import LaunchFailedScreen from '../screens/account/LaunchFailedScreen';
import { afterPaint, useSettled } from '../stores/afterPaint';
import { useStage } from '../stores/stageStore';
import { loadLaterParts } from './later';
import { linkingFor } from './linking';
import { STAGES } from './routes';
import SideMenu from './SideMenu';
import TopBar from './TopBar';

const Stack = createNativeStackNavigator();

// The height of what a screen keeps at its bottom: Home's two rows of buttons, or a form's Save.
const HOME_BUTTONS = 176;
const FORM_BUTTON = 68;

function Screens({ stage }) {
  const { t, language } = useTranslation();
  const { dark, colors } = useTheme();
  const navigation = useNavigationContainerRef();
  const [routeName, setRouteName] = useState(STAGES[stage][0].name);
  const noteRoute = () => setRouteName(navigation.getCurrentRoute().name);
  const launched = stage !== 'launching';
  const base = dark ? DarkTheme : DefaultTheme;

  // Fetched now, so that every screen still opens if the network drops later.
  useEffect(
    () => (launched ? afterPaint(() => loadLaterParts().catch(() => {})) : undefined),
    [launched],
  );

  const stack = useMemo(
    () => (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {STAGES[stage].map(({ name, Screen, ownBar, menuIcon }) => (
          <Stack.Screen key={name} name={name} options={{ title: t(`common.screens.${name}`) }}>
            {(props) => (
              <>
                {!ownBar && (
                  <TopBar title={t(`common.screens.${name}`)} withMenu={Boolean(menuIcon)} />
                )}
                <CrashGuard>
                  <Screen {...props} />
                </CrashGuard>
              </>
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    ),
    [stage, t],
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={useMemo(() => (launched ? linkingFor(stage) : undefined), [launched, stage])}
      theme={useMemo(
        () => ({ ...base, colors: { ...base.colors, background: colors.background } }),
        [base, colors.background],
      )}
      documentTitle={{
        enabled: launched,
        formatter: (options) => `${options?.title} · ${APP_NAME[language]}`,
      }}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      <View style={styles.beside}>
        {stage === 'working' && <SideMenu navigation={navigation} routeName={routeName} />}
        <View role="main" style={layout.fill}>
          {stack}
          <Prompts clearance={routeName === 'Home' ? HOME_BUTTONS : FORM_BUTTON} />
        </View>
      </View>
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  const stage = useStage();
  const { language } = useTranslation();
  const { colors } = useTheme();
  // The database's thread needs this one free for a moment in order to start.
  const started = useSettled(0);
  const shown = stage in STAGES && (started || stage !== 'launching');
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
