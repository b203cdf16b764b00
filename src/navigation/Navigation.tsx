import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { brand } from '../config/brand';
import { useIsHolder } from '../hooks/useAccount';
import { noteScreen } from '../stores/confirmation';
import { useColors, useScheme } from '../theme/useColors';
import { CustomerTabs } from './CustomerTabs';
import { navigationRef } from './go';
import { IdleGuard } from './IdleGuard';
import { customerLinks, visitorLinks } from './links';
import { customerRoutes, memberRoutes, visitorRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TABS } from './tabs';
import { useRequestLink } from './useRequestLink';
import { RoutesContext } from './useRoutes';
import { Watchers } from './Watchers';

const DOCUMENT_TITLE = { formatter: () => brand.name };
const AT_SIGN_IN = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

function noteOpenScreen() {
  const open = navigationRef.getCurrentRoute()?.name;
  noteScreen(customerRoutes.some(r => r.name === open && r.sensitive));
}

interface Props {
  signedIn: boolean;
  sessionExpired: boolean;
  /** Ignores the link or address that opened the app, as after it led to a crash. */
  atStart?: boolean;
}

/** Mount it afresh for each user, so that no screen's state reaches the next. */
export function Navigation({ signedIn, sessionExpired, atStart }: Props) {
  const [ready, setReady] = useState(false);
  const [restarts, setRestarts] = useState(0);
  const { page } = useColors();
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isHolder = useIsHolder();
  const ownRoutes = isHolder ? customerRoutes : memberRoutes;
  const routes = signedIn ? ownRoutes : visitorRoutes;
  const links = useMemo(
    () => (signedIn ? customerLinks : visitorLinks)(routes),
    [signedIn, routes],
  );
  useRequestLink(signedIn, ready);
  const start =
    atStart || restarts > 0
      ? { routes: [{ name: signedIn ? TABS[0].name : 'Welcome' }] }
      : undefined;
  return (
    <RoutesContext value={routes}>
      <IdleGuard onLeave={() => setRestarts(restarts + 1)}>
        <NavigationContainer
          key={restarts}
          ref={navigationRef}
          linking={links}
          initialState={sessionExpired ? AT_SIGN_IN : start}
          theme={{ ...theme, colors: { ...theme.colors, background: page } }}
          documentTitle={DOCUMENT_TITLE}
          onStateChange={noteOpenScreen}
          onReady={() => {
            noteOpenScreen();
            setReady(true);
          }}
        >
          {signedIn ? (
            <CustomerTabs />
          ) : (
            <RouteStack routes={visitorRoutes} first="Welcome" />
          )}
        </NavigationContainer>
      </IdleGuard>
      {signedIn && ready && <Watchers />}
    </RoutesContext>
  );
}
