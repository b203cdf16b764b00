import { defineMessages } from '../defineMessages';
import { common } from './common';

export const agentConsole = defineMessages({
  es: {
    title: 'Consola de agentes',
    email: 'Correo',
    password: 'Contraseña',
    signIn: 'Ingresar',
    signOut: 'Cerrar sesión',
    queues: { cases: 'Casos', chats: 'Chats', orders: 'Pedidos de SIM' },
    reasons: {
      ...common.es.reasons,
      wrong_sign_in:
        'Ese correo y esa contraseña no son de un agente. Revisalos, o pedile un enlace nuevo a quien administra la consola.',
    },
  },
  en: {
    title: 'Agent console',
    email: 'Email',
    password: 'Password',
    signIn: 'Sign in',
    signOut: 'Sign out',
    queues: { cases: 'Cases', chats: 'Chats', orders: 'SIM orders' },
    reasons: {
      ...common.en.reasons,
      wrong_sign_in:
        "That email and password aren't an agent's. Check them, or ask whoever runs the console for a new link.",
    },
  },
});
