import { create } from 'zustand';
import { noteActivity } from './idle';
import { useSession } from './session';

/** `presence` takes the device's unlock too; the server knows only of a `signIn`. */
export type Proof = 'presence' | 'signIn';

const useWanted = create(() => ({
  onSensitiveScreen: false,
  waiting: [] as { proof: Proof; settle(confirmed: boolean): void }[],
}));

export function noteScreen(sensitive: boolean) {
  noteActivity();
  useWanted.setState({ onSensitiveScreen: sensitive });
}

/** Has the customer show who they are. False if they would rather not. */
export const askFor = (proof: Proof) =>
  new Promise<boolean>(settle =>
    useWanted.setState(({ waiting }) => ({
      waiting: [...waiting, { proof, settle }],
    })),
  );

export function settleConfirmation(confirmed: boolean) {
  const { waiting } = useWanted.getState();
  useWanted.setState({ waiting: [] });
  waiting.forEach(({ settle }) => settle(confirmed));
}

export const useProofWanted = () =>
  useWanted(({ waiting }) => waiting[0]?.proof);

export function useScreenIsLocked() {
  const idle = useSession(({ uid, idleSinceMs }) => !!uid && !idleSinceMs);
  return useWanted(({ onSensitiveScreen }) => idle && onSensitiveScreen);
}

useSession.subscribe((session, before) => {
  if (session.uid !== before.uid) {
    settleConfirmation(false);
  }
});
