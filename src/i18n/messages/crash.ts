import { defineMessages } from '../defineMessages';

export const crash = defineMessages({
  es: {
    title: 'No pudimos mostrar esta pantalla',
    hint: 'Lo que ya confirmaste no se perdió. Si vuelve a pasar, llamanos al {{help}}.',
    restart: 'Volver al inicio',
    signInAgain: 'Ingresar de nuevo',
  },
  en: {
    title: "We couldn't show this screen",
    hint: 'What you already confirmed is not lost. If it happens again, call {{help}}.',
    restart: 'Back to the start',
    signInAgain: 'Sign in again',
  },
});
