import { useNotices } from '../hooks/useNotices';
import { useSessionUpkeep } from '../hooks/useSessionUpkeep';
import { open } from './go';
import { features } from './routes';

function SessionWatcher() {
  useSessionUpkeep();
  useNotices(open);
  return null;
}

/** The unseen work of a customer's session. */
export function Watchers() {
  return [
    SessionWatcher,
    ...features.flatMap(feature => feature.watcher?.() ?? []),
  ].map((Watcher, index) => <Watcher key={index} />);
}
