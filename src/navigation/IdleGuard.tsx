import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Covered } from '../components/Overlay';
import { ConfirmIdentity } from '../screens/signIn/ConfirmIdentity';
import { takeBackButton } from '../services/deviceEvents';
import {
  settleConfirmation,
  useProofWanted,
  useScreenIsLocked,
} from '../stores/confirmation';

interface Props {
  children: ReactNode;
  /** The customer would rather not confirm, so the sensitive screen must close. */
  onLeave(): void;
}

/** Asks an idle customer who they are. The screens stay mounted beneath, so that they go on where they were. */
export function IdleGuard({ children, onLeave }: Props) {
  const locked = useScreenIsLocked();
  const proof = useProofWanted() ?? (locked ? 'presence' : null);
  const covered = proof !== null;

  function decline() {
    settleConfirmation(false);
    if (locked) {
      onLeave();
    }
  }

  const onBack = useEffectEvent(decline);
  useEffect(() => {
    if (covered) {
      Keyboard.dismiss();
      return takeBackButton(() => onBack());
    }
  }, [covered]);

  // In a browser a keyboard would still reach what is covered.
  const reach = { inert: covered };
  return (
    <>
      <View aria-hidden={covered} style={styles.screens} {...reach}>
        <Covered value={covered}>{children}</Covered>
      </View>
      {covered && (
        <View style={StyleSheet.absoluteFill}>
          <ConfirmIdentity proof={proof} onDecline={decline} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
