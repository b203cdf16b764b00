import { defineMessages } from '../defineMessages';
import { common } from './common';

export const settings = defineMessages({
  es: {
    title: 'Ajustes',
    dni: 'DNI {{dni}}',
    password: 'Contraseña',
    passwordHint: 'Creala o cambiala',
    notifications: {
      label: 'Notificaciones',
      hint: 'Pedidos y envíos de GB, y respuestas de soporte.',
      blocked:
        'El teléfono las tiene bloqueadas: solo vas a verlas dentro de la app.',
      allow: 'Permitirlas en los ajustes del teléfono',
      test: 'Enviar una de prueba',
      testTitle: 'Notificación de prueba',
      testBody: 'Así te avisamos cuando hay novedades.',
    },
    signOut: {
      label: 'Cerrar sesión',
      ask: '¿Cerrar sesión?',
      unsent_one:
        'Tenés 1 cambio de contactos sin enviar. Si salís ahora, se pierde. Para conservarlo, conectate primero.',
      unsent_other:
        'Tenés {{count}} cambios de contactos sin enviar. Si salís ahora, se pierden. Para conservarlos, conectate primero.',
      allSent: 'Tus cambios de contactos ya se enviaron.',
      anyway: 'Cerrar sesión igual',
    },
    everywhere: {
      title: 'Cerrar todas las sesiones',
      hint: 'Si perdiste un teléfono o te lo robaron',
      ask: '¿Cerrar tu sesión en todos los dispositivos?',
      explain:
        'También en este. Si te robaron el teléfono, llamá además al {{help}} para bloquear el chip, porque recibe tus códigos.',
      confirm: 'Sí, cerrar todas',
      done: 'Cerramos tu sesión en todos los dispositivos',
    },
    deletion: {
      title: 'Eliminar la cuenta',
      hint: 'Borrá tus datos de la app',
      serviceGoesOn:
        'Esto no da de baja tu servicio ni cancela deudas: las facturas siguen llegando. Para pedir la baja, llamá al {{help}}.',
      goes: {
        title: 'Qué se elimina',
        signIn: 'Tu contraseña y tus sesiones, en todos los dispositivos.',
        data: 'Tus contactos en la nube, tus chats y tus preferencias.',
        sharing:
          'Tus límites y bloqueos de Compartir GB. Los pedidos abiertos se cancelan.',
      },
      stays: {
        title: 'Qué se conserva',
        lines: 'Tus datos de titular y tus líneas, con su plan y su saldo.',
        records:
          'El registro de facturas, pagos, consumos, envíos de GB y casos de soporte.',
      },
      freshStart:
        'Mientras seas cliente, podés volver a ingresar y empezar de cero.',
      request: 'Eliminar mi cuenta',
      ask: '¿Eliminar tu cuenta?',
      final:
        'No se puede deshacer. Tu servicio y cualquier deuda siguen vigentes.',
      confirm: 'Sí, eliminarla',
      done: 'Eliminamos tu cuenta de la app',
    },
    reasons: common.es.reasons,
  },
  en: {
    title: 'Settings',
    dni: 'DNI {{dni}}',
    password: 'Password',
    passwordHint: 'Set it or change it',
    notifications: {
      label: 'Notifications',
      hint: 'GB requests and gifts, and replies from support.',
      blocked:
        "Your phone blocks them, so you'll see them only inside the app.",
      allow: "Allow them in the phone's settings",
      test: 'Send a test notification',
      testTitle: 'Test notification',
      testBody: "This is how we tell you when there's news.",
    },
    signOut: {
      label: 'Sign out',
      ask: 'Sign out?',
      unsent_one:
        'You have 1 unsent contact change. Signing out now loses it. To keep it, connect first.',
      unsent_other:
        'You have {{count}} unsent contact changes. Signing out now loses them. To keep them, connect first.',
      allSent: 'Your contact changes have now been sent.',
      anyway: 'Sign out anyway',
    },
    everywhere: {
      title: 'Sign out everywhere',
      hint: 'If a phone was lost or stolen',
      ask: 'Sign out on every device?',
      explain:
        'This one too. If your phone was stolen, also call {{help}} to block its SIM, which gets your codes.',
      confirm: 'Yes, sign out everywhere',
      done: "You're signed out on every device",
    },
    deletion: {
      title: 'Delete account',
      hint: 'Erase your data from the app',
      serviceGoesOn:
        "This doesn't end your phone service or cancel any debt: bills keep coming. To end the service, call {{help}}.",
      goes: {
        title: 'What is deleted',
        signIn: 'Your password and your sessions, on every device.',
        data: 'Your Cloud Contacts, your chats and your preferences.',
        sharing:
          'Your Share GB limits and blocked numbers. Open requests are cancelled.',
      },
      stays: {
        title: 'What is kept',
        lines:
          "The holder's details and your lines, with their plans and balances.",
        records:
          'The record of bills, payments, usage, GB transfers and support cases.',
      },
      freshStart:
        'While you are a customer, you can sign in again and start afresh.',
      request: 'Delete my account',
      ask: 'Delete your account?',
      final: "This can't be undone. Your phone service and any debt go on.",
      confirm: 'Yes, delete it',
      done: 'Your app account is deleted',
    },
    reasons: common.en.reasons,
  },
});
