import { defineMessages } from '../defineMessages';

export const shareHistory = defineMessages({
  es: {
    thisCycle: 'En este ciclo',
    sent: 'enviados',
    received: 'recibidos',
    open_one: 'pedido abierto',
    open_other: 'pedidos abiertos',
    search: 'Nombre, número o referencia',
    show: 'Mostrar',
    filters: {
      all: 'Todo',
      sent: 'Enviados',
      received: 'Recibidos',
      requests: 'Pedidos',
    },
    line: 'Línea',
    everyLine: 'Todas las líneas',
    month: {
      choose: 'Ir a un mes',
      year: 'Año',
      from: '{{month}} y anteriores',
      today: 'Volver a hoy',
    },
    send: { giver: 'A {{name}}', receiver: 'De {{name}}' },
    request: { giver: 'Pedido de {{name}}', receiver: 'Pedido a {{name}}' },
    within: {
      send: 'De {{giver}} a {{receiver}}',
      request: '{{receiver}} le pidió a {{giver}}',
      done: 'Entre tus líneas',
    },
    asked: { giver: 'pidió {{amount}}', receiver: 'pediste {{amount}}' },
    empty: {
      all: 'Todavía no compartiste GB',
      sent: 'Todavía no enviaste GB',
      received: 'Todavía no recibiste GB',
      requests: 'Todavía no hay pedidos',
    },
    emptyHint: 'Enviar y pedir GB entre clientes es gratis.',
    noMatch: 'No hay envíos ni pedidos que coincidan',
    noMatchHint:
      'Probá con el nombre de un contacto, el número completo o los 8 caracteres de la referencia.',
    tooMany:
      'Coinciden demasiadas personas y faltan algunas. Seguí escribiendo.',
    showEverything: 'Ver todo el historial',
  },
  en: {
    thisCycle: 'This cycle',
    sent: 'sent',
    received: 'received',
    open_one: 'open request',
    open_other: 'open requests',
    search: 'Name, number or reference',
    show: 'Show',
    filters: {
      all: 'All',
      sent: 'Sent',
      received: 'Received',
      requests: 'Requests',
    },
    line: 'Line',
    everyLine: 'Every line',
    month: {
      choose: 'Go to a month',
      year: 'Year',
      from: '{{month}} and earlier',
      today: 'Back to today',
    },
    send: { giver: 'To {{name}}', receiver: 'From {{name}}' },
    request: { giver: '{{name}} asked you', receiver: 'You asked {{name}}' },
    within: {
      send: 'From {{giver}} to {{receiver}}',
      request: '{{receiver}} asked {{giver}}',
      done: 'Moved',
    },
    asked: {
      giver: 'asked for {{amount}}',
      receiver: 'you asked for {{amount}}',
    },
    empty: {
      all: "You haven't shared GB yet",
      sent: "You haven't sent GB yet",
      received: "You haven't received GB yet",
      requests: 'No requests yet',
    },
    emptyHint: 'Sending and requesting GB between customers is free.',
    noMatch: 'No send or request matches',
    noMatchHint:
      "Try a contact's name, the whole number, or the 8 characters of the reference.",
    tooMany: 'Too many people match, so some are left out. Keep typing.',
    showEverything: 'Show the whole history',
  },
});
