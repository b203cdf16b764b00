import { createContext, use } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** True while the screens are hidden. */
export const Covered = createContext(false);

/** A modal is drawn above everything, so it goes for as long as its screen is hidden. */
export function Overlay(props: ModalProps) {
  return <Modal statusBarTranslucent visible={!use(Covered)} {...props} />;
}
