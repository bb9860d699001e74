// What surrounds every screen: its app bar, and a guard against its crash.

import CrashGuard from '../components/CrashGuard';
import { Loading } from '../components/Placard';
import { useTranslation } from '../i18n';
import { useLaunched, useSession } from '../stores/sessionStore';
import TopBar from './TopBar';

export default function ScreenFrame({ name, Screen, ownBar, menuIcon, route, navigation }) {
  const { t } = useTranslation();
  const launched = useLaunched();
  const pressable = useSession(({ status }) => status === 'open' && name === 'Home');
  return (
    <>
      {!ownBar && <TopBar title={t(`common.screens.${name}`)} withMenu={Boolean(menuIcon)} />}
      <CrashGuard>
        {launched || pressable ? <Screen route={route} navigation={navigation} /> : <Loading />}
      </CrashGuard>
    </>
  );
}
