import { defineMessages } from '../defineMessages';
import { common } from './common';

export const desk = defineMessages({
  es: {
    search: {
      label: 'Buscar un cliente',
      hint: 'Número, DNI, nombre o referencia',
      go: 'Buscar',
      about:
        'Por número, DNI, nombre, número de caso, código de pedido, o referencia de un envío o un pago. Cada búsqueda queda registrada.',
      none: 'No encontramos a nadie',
      noneHint:
        'Escribí el número con su código de área, o el nombre con palabras enteras.',
      more: 'Hay más resultados. Agregá otro nombre, o pedí el DNI.',
      by: {
        number: 'DNI {{dni}} · por su número',
        dni: 'DNI {{dni}}',
        name: 'DNI {{dni}}',
        case: 'DNI {{dni}} · por un caso',
        transfer: 'DNI {{dni}} · por un envío',
        payment: 'DNI {{dni}} · por un pago',
        order: 'DNI {{dni}} · pedido de SIM',
      },
    },
    open: 'Ver cliente',
    refresh: 'Actualizar',
    dni: 'DNI {{dni}}',
    codesTo: 'códigos al {{number}}',
    notHeld: 'No tiene ese producto en servicio.',
    marks: {
      suspended: 'Suspendida',
      barred: 'Compartir GB bloqueado',
      member: 'Con ingreso propio',
    },
    line: {
      plan: '{{name}} · próximo ciclo: {{day}}',
      left: 'Datos disponibles',
      unlimited: 'Sin límite',
      owed: 'Datos adeudados',
      overage: 'Excedente del ciclo',
      balance: 'Saldo',
    },
    show: 'Mostrar',
    views: {
      movements: 'Movimientos',
      transfers: 'Envíos',
      bills: 'Facturas',
      payments: 'Pagos',
      cases: 'Sus casos',
      chats: 'Sus chats',
    },
    earlier: 'Ver anteriores',
    nothing: 'No tiene ninguno.',
    due: 'vence el {{day}}',
    transfer: {
      send: { giver: 'Envío a {{number}}', receiver: 'Envío de {{number}}' },
      request: {
        giver: 'Pedido de {{number}}',
        receiver: 'Pedido a {{number}}',
      },
    },
    payment: {
      bill: 'Factura de {{number}}',
      topup: 'Recarga de {{number}}',
      package: 'Pack para {{number}}',
    },
    actions: {
      goodwill: {
        label: 'Bonificar datos',
        about: 'Se suman a {{number}} ya mismo, y duran {{days}} días.',
        done: 'Datos bonificados',
      },
      bar: {
        label: 'Bloquear Compartir GB',
        about: '{{number}} no va a poder enviar, pedir ni recibir GB.',
        done: 'Compartir GB bloqueado',
      },
      allow: {
        label: 'Habilitar Compartir GB',
        about: '{{number}} va a poder volver a compartir GB.',
        done: 'Compartir GB habilitado',
      },
      endSessions: {
        label: 'Cerrar sus sesiones',
        about:
          'Se cierran en todos los dispositivos, también las de las líneas con ingreso propio.',
        done: 'Sesiones cerradas',
      },
      left: 'Hoy podés bonificar {{gb}} GB más.',
      reason: 'Motivo',
      reasonHint: 'Queda registrado. El cliente no lo ve.',
      confirm: 'Confirmar',
    },
    reasons: {
      ...common.es.reasons,
      not_found: 'No encontramos a ese cliente o esa línea. Buscalo de nuevo.',
      rate_limited:
        'Hiciste demasiadas consultas en una hora. Probá más tarde.',
      no_reason: 'Escribí el motivo.',
      whole_gb: 'Escribí un número entero de GB, desde 1.',
      not_a_mobile_line: 'Solo las líneas móviles comparten GB.',
      unlimited_line: 'Esa línea tiene datos ilimitados.',
      goodwill_ceiling: 'Supera lo que podés bonificar hoy. Bajá la cantidad.',
    },
  },
  en: {
    search: {
      label: 'Find a customer',
      hint: 'Number, DNI, name or reference',
      go: 'Search',
      about:
        'By number, DNI, name, case number, order code, or the reference of a transfer or payment. Each search is recorded.',
      none: 'Nobody found',
      noneHint:
        'Type the number with its area code, or the name in whole words.',
      more: 'There are more. Add another name, or ask for the DNI.',
      by: {
        number: 'DNI {{dni}} · by their number',
        dni: 'DNI {{dni}}',
        name: 'DNI {{dni}}',
        case: 'DNI {{dni}} · by a case',
        transfer: 'DNI {{dni}} · by a transfer',
        payment: 'DNI {{dni}} · by a payment',
        order: 'DNI {{dni}} · SIM order',
      },
    },
    open: 'See customer',
    refresh: 'Refresh',
    dni: 'DNI {{dni}}',
    codesTo: 'codes go to {{number}}',
    notHeld: 'They have no such product in service.',
    marks: {
      suspended: 'Suspended',
      barred: 'Share GB barred',
      member: 'Has its own sign-in',
    },
    line: {
      plan: '{{name}} · next cycle: {{day}}',
      left: 'Data left',
      unlimited: 'No limit',
      owed: 'Data owed',
      overage: 'Overage this cycle',
      balance: 'Balance',
    },
    show: 'Show',
    views: {
      movements: 'Movements',
      transfers: 'Transfers',
      bills: 'Bills',
      payments: 'Payments',
      cases: 'Their cases',
      chats: 'Their chats',
    },
    earlier: 'Show earlier',
    nothing: 'They have none.',
    due: 'due {{day}}',
    transfer: {
      send: { giver: 'Sent to {{number}}', receiver: 'Sent by {{number}}' },
      request: {
        giver: 'Request from {{number}}',
        receiver: 'Request to {{number}}',
      },
    },
    payment: {
      bill: 'Bill for {{number}}',
      topup: 'Top-up for {{number}}',
      package: 'Package for {{number}}',
    },
    actions: {
      goodwill: {
        label: 'Give goodwill data',
        about: 'It is added to {{number}} at once, and lasts {{days}} days.',
        done: 'Data given',
      },
      bar: {
        label: 'Bar Share GB',
        about: "{{number}} won't be able to send, request or receive GB.",
        done: 'Share GB barred',
      },
      allow: {
        label: 'Allow Share GB',
        about: '{{number}} will be able to share GB again.',
        done: 'Share GB allowed',
      },
      endSessions: {
        label: 'End their sessions',
        about:
          'They end on every device, and for lines with their own sign-in too.',
        done: 'Sessions ended',
      },
      left: 'You can give {{gb}} GB more today.',
      reason: 'Reason',
      reasonHint: "It is recorded. The customer doesn't see it.",
      confirm: 'Confirm',
    },
    reasons: {
      ...common.en.reasons,
      not_found: "We couldn't find that customer or line. Search again.",
      rate_limited: "You've looked up too many in an hour. Try again later.",
      no_reason: 'Type the reason.',
      whole_gb: 'Type a whole number of GB, from 1.',
      not_a_mobile_line: 'Only mobile lines share GB.',
      unlimited_line: 'That line has unlimited data.',
      goodwill_ceiling:
        "That's more than you can give today. Lower the amount.",
    },
  },
});
