import { familyPolicy } from '@domain/family/policy';
import { defineMessages } from '../defineMessages';
import { common } from './common';

const { longestName } = familyPolicy;

export const family = defineMessages({
  es: {
    title: 'Tus líneas',
    hint: 'Tocá una línea para ponerle nombre, darle su propio ingreso o fijar sus límites.',
    seeAll: 'Ver las {{count}} líneas',
    give: 'Dar GB',
    giveTo: 'Dar GB a {{name}}',
    empty: 'Sin datos',
    unlimited: 'Datos ilimitados',
    suspended: 'Suspendida',
    lasts_zero: 'menos de un día',
    lasts_one: 'cerca de 1 día',
    lasts_other: 'unos {{count}} días',
    enough: 'alcanzan hasta renovar',
    memberOf: 'En la cuenta de {{holder}}',
    addStanding: 'Agregar un envío automático',
    addStandingHint: 'Cada mes, o cuando le queden pocos datos',
    limitsHint: 'Cuánto puede enviar, y a quién',
    name: {
      label: 'Nombre',
      example: 'Abuelo',
      hint: 'Reemplaza al número en tu cuenta. Otros clientes ven solo sus iniciales.',
      save: 'Guardar el nombre',
    },
    signIn: {
      label: 'Ingreso propio',
      hint: 'Quien usa este celular ve solo su línea: ni tus facturas, ni tu DNI, ni los consumos de las otras.',
      how: 'Ya puede ingresar con el {{number}}. El código le llega a ese celular.',
      yours: 'Es tu celular: acá te llegan los códigos para ingresar.',
      off: {
        title: '¿Quitarle el ingreso propio?',
        about:
          'Su sesión se cierra ya mismo. La línea sigue funcionando, y el código para ingresar con el {{number}} vuelve a llegarte a vos.',
        confirm: 'Quitar el ingreso',
      },
      same: {
        title: '¿Es la misma persona de antes?',
        about:
          'Si es la misma, recupera sus contactos, sus consultas y su historial. Otra persona empieza de cero.',
        yes: 'Sí, es la misma',
        no: 'No, es otra persona',
      },
    },
    reasons: {
      ...common.es.reasons,
      not_a_mobile_line: 'Esto es solo para líneas móviles.',
      line_name_too_long: `Usá hasta ${longestName} letras.`,
      is_sign_in_mobile:
        'A este número le llegan los códigos de un titular, así que no puede tener otro ingreso. Escribinos desde Ayuda para cambiarlo.',
    },
  },
  en: {
    title: 'Your lines',
    hint: 'Tap a line to name it, give it its own sign-in or set its limits.',
    seeAll: 'See all {{count}} lines',
    give: 'Give GB',
    giveTo: 'Give GB to {{name}}',
    empty: 'No data left',
    unlimited: 'Unlimited data',
    suspended: 'Suspended',
    lasts_zero: 'less than a day',
    lasts_one: 'about 1 day',
    lasts_other: 'about {{count}} days',
    enough: 'lasts until renewal',
    memberOf: "On {{holder}}'s account",
    addStanding: 'Add a standing gift',
    addStandingHint: 'Each month, or when it runs low',
    limitsHint: 'How much it can send, and to whom',
    name: {
      label: 'Name',
      example: 'Grandpa',
      hint: 'It replaces the number on your account. Other customers see only its initials.',
      save: 'Save the name',
    },
    signIn: {
      label: 'Its own sign-in',
      hint: "Whoever carries this phone sees only their line: not your bills, your DNI or the others' usage.",
      how: 'They can now sign in with {{number}}. The code goes to that phone.',
      yours: 'This is your phone: your sign-in codes come here.',
      off: {
        title: 'Take its own sign-in away?',
        about:
          'Their session ends at once. The line keeps working, and the code for signing in with {{number}} comes to you again.',
        confirm: 'Take it away',
      },
      same: {
        title: 'Is it the same person as before?',
        about:
          'The same person gets their contacts, cases and history back. Somebody else starts afresh.',
        yes: 'Yes, the same person',
        no: 'No, somebody else',
      },
    },
    reasons: {
      ...common.en.reasons,
      not_a_mobile_line: 'This is only for mobile lines.',
      line_name_too_long: `Use up to ${longestName} letters.`,
      is_sign_in_mobile:
        "This number gets a holder's codes, so it can't have another sign-in. Write to us from Help to change that.",
    },
  },
});
