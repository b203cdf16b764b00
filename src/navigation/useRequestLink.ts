import { useEffect } from 'react';
import { Linking } from 'react-native';
import { go } from './go';

const REQUEST_LINK = /\/share\/transfer\/([\w-]+)\?role=giver/;

let launchLinkIsNew = true;
let wantedId: string | undefined;

function remember(url: string | null | undefined) {
  wantedId = REQUEST_LINK.exec(url ?? '')?.[1] ?? wantedId;
}

/** A link to a request that finds nobody signed in opens it once somebody is. */
export function useRequestLink(signedIn: boolean, ready: boolean) {
  useEffect(() => {
    if (launchLinkIsNew && !signedIn) {
      Linking.getInitialURL().then(remember);
    }
    launchLinkIsNew = false;
    if (!signedIn) {
      const listening = Linking.addEventListener('url', ({ url }) =>
        remember(url),
      );
      return () => listening.remove();
    }
    if (ready && wantedId) {
      go('Transfer', { id: wantedId, role: 'giver' });
      wantedId = undefined;
    }
  }, [signedIn, ready]);
}
