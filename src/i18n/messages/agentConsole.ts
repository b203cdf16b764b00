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
    filter: 'Mostrar',
    filters: { toDo: 'Por atender', waiting: 'En espera', done: 'Terminados' },
    empty: 'No hay nada en esta cola',
    emptyHint: 'Lo nuevo aparece acá apenas llega.',
    pickOne: 'Elegí una conversación',
    toQueue: 'Volver a la cola',
    status: 'Estado',
    waitingForCustomer: 'Espera al cliente',
    caseClosed: 'Este caso está cerrado.',
    needsReply: 'Sin responder',
    answered: 'Respondido',
    endChat: 'Terminar el chat',
    chatEnded: 'Este chat terminó.',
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
    filter: 'Show',
    filters: { toDo: 'To do', waiting: 'Waiting', done: 'Done' },
    empty: 'Nothing in this queue',
    emptyHint: 'New ones appear here as they arrive.',
    pickOne: 'Pick a conversation',
    toQueue: 'Back to the queue',
    status: 'Status',
    waitingForCustomer: 'Waiting for customer',
    caseClosed: 'This case is closed.',
    needsReply: 'Needs reply',
    answered: 'Answered',
    endChat: 'End chat',
    chatEnded: 'This chat has ended.',
    reasons: {
      ...common.en.reasons,
      wrong_sign_in:
        "That email and password aren't an agent's. Check them, or ask whoever runs the console for a new link.",
    },
  },
});
