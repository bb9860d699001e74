// What surrounds every screen: its app bar, and a guard against its crash.

import CrashGuard from '../components/CrashGuard';
import { Loading } from '../components/Placard';
import { useTranslation } from '../i18n';
import { useLaunched } from '../stores/sessionStore';
import TopBar from './TopBar';

export default function ScreenFrame({ name, Screen, ownBar, menuIcon, route, navigation }) {
  const { t } = useTranslation();
  const launched = useLaunched();
  return (
    <>
      {!ownBar && <TopBar title={t(`common.screens.${name}`)} withMenu={Boolean(menuIcon)} />}
      <CrashGuard>
        {launched ? <Screen route={route} navigation={navigation} /> : <Loading />}
      </CrashGuard>
    </>
  );
}
