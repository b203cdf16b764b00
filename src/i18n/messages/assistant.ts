import { defineMessages } from '../defineMessages';
import { home } from './home';

export const assistant = defineMessages({
  es: {
    title: 'Asistente',
    welcome: '¿En qué te ayudo?',
    welcomeHint:
      'Preguntame por tus consumos, tu saldo o tu factura. Si no sé algo, te paso con un agente.',
    recent: 'Otras conversaciones',
    handOff: 'Pasarme con un agente',
    waiting: 'Esperando a un agente',
    withAgent: 'Estás hablando con un agente',
    leave: 'Salir',
    leaveSpoken: 'Salir del chat con el agente',
    ended:
      'La conversación con el agente terminó. Si escribís de nuevo, te responde el asistente.',
    quick: {
      usage: 'Mis consumos',
      forecast: '¿Cuándo me quedo sin datos?',
      balance: 'Mi saldo',
      bill: 'Mi factura',
      share: '¿Cómo comparto GB?',
      agent: 'Hablar con un agente',
    },
    microphone: {
      start: 'Dictar',
      stop: 'Dejar de dictar',
      listening: 'Te escucho…',
      unavailable:
        'No podemos usar el micrófono. Escribí tu consulta, o dale permiso en los ajustes.',
      not_heard: 'No te escuché. Probá de nuevo o escribí tu consulta.',
    },
    meters: home.es.meters,
    span: {
      hours: 'menos de un día',
      oneDay: 'cerca de 1 día',
      days: 'unos {{days}} días',
    },
    requestGb: 'Pedir GB',
    days: { one: 'El {{from}}', range: 'Del {{from}} al {{to}}' },
    answers: {
      usedIn: '{{days}} usaste:',
      notReported: '{{days}} no tengo consumos informados.',
      partly_one: 'De ese período tengo informado 1 día.',
      partly_other: 'De ese período tengo informados {{count}} días.',
      plan: 'Tu plan es {{name}}.',
      planData: 'Incluye {{amount}} por ciclo.',
      planPrice: 'Cuesta {{amount}} por mes.',
      overdue: 'Hay {{amount}} en facturas vencidas.',
      suspended: 'Este servicio está suspendido.',
      payToRestore: 'Si pagás y sigue suspendido, escribinos desde Ayuda.',
      notSuspended:
        'No figura ninguna suspensión. Si no te anda, abrí un caso y lo revisamos.',
      stillLeft:
        'Todavía figuran {{left}}. Los últimos consumos pueden tardar en aparecer.',
      waysOut:
        'Podés pedirle GB a otro cliente, que es gratis, o sumar un pack.',
      paid: {
        within: {
          some: '{{days}} pagaste {{amount}} desde la app.',
          none: '{{days}} no hiciste pagos desde la app.',
        },
        latest: {
          some: 'Tu último pago desde la app fue de {{amount}} ({{when}}).',
          none: 'No tenés pagos hechos desde la app.',
        },
        elsewhere: 'Acá no figuran los pagos por otros medios.',
      },
      nextBill:
        'Por ahora serían {{amount}}, entre abonos y recargas a la factura, sin contar excedentes. El próximo cierre es el {{day}}.',
      noBills:
        'Una línea prepaga no tiene factura: el plan se descuenta del saldo.',
      seeBills:
        'En Facturas están todas: ahí podés ver cada una, bajarla en PDF o pagarla.',
      cannotTell:
        'Eso no te lo puedo decir con seguridad. Probá con un día o un mes, o te paso con un agente.',
      whichProduct:
        'No sé bien de qué línea o servicio hablás. Nombralo por su número, si está entre los tuyos.',
      holderOnly:
        'Eso lo ve solo quien es titular de la cuenta. Yo puedo contarte de tus datos y tu saldo.',
      requestGb:
        'En Compartir GB elegí Pedir, el número de otro cliente y cuántos GB. Es gratis.',
      undoSend:
        'Abrí el envío en el historial. Los primeros minutos podés deshacerlo, si no los usó; después, pedir que te los devuelva.',
      shareHistory:
        'En el historial están todos tus envíos y pedidos, con su estado.',
      expiry: 'En Plan y consumos figura cuándo vence cada parte de tus datos.',
      movements:
        'En Movimientos figura, día por día, en qué se fueron tus datos y tu saldo.',
      trial:
        'En Prueba gratis ves si tu línea puede activarla, y cuánto le queda.',
      benefits: 'En Beneficios están los descuentos vigentes y sus códigos.',
      stores: 'En Sucursales ves las más cercanas, con sus horarios.',
      coverage: 'En Cobertura podés consultar cualquier localidad.',
      devices: 'En Equipos están los modelos y sus precios.',
      password: 'En Ajustes podés crear o cambiar tu contraseña.',
      lostPhone:
        'Abrí un caso ya mismo para que suspendamos la línea. En Ajustes podés cerrar la sesión en todos tus dispositivos.',
      cases: 'En Soporte están tus casos, con su estado y nuestras respuestas.',
      meter: '{{name}}: usaste {{used}} y te quedan {{left}}.',
      unlimited: '{{name}}: usaste {{used}}, sin límite.',
      renews: 'Tu plan se renueva el {{day}}.',
      noData: 'Ya no te quedan datos.',
      noEstimate:
        'Todavía no hay una estimación: no usaste datos en los últimos {{window}} días. Te quedan {{left}}.',
      lasts:
        'Te quedan {{left}}. Al ritmo de la última semana te duran {{span}}.',
      runsOut: 'Se acabarían antes de que tu plan se renueve, el {{day}}.',
      enough: 'Te alcanzan hasta que tu plan se renueve, el {{day}}.',
      balance: 'Tu saldo es de {{amount}}.',
      bill: {
        due: 'Tenés una factura de {{amount}} que vence el {{day}}.',
        overdue: 'Tenés una factura de {{amount}} que venció el {{day}}.',
      },
      bills: {
        due: 'Tenés {{bills}} facturas por {{amount}} en total. La primera vence el {{day}}.',
        overdue:
          'Tenés {{bills}} facturas por {{amount}} en total. La primera venció el {{day}}.',
      },
      nothingDue: 'No tenés facturas por pagar.',
      paymentPending:
        'Estamos confirmando tu pago. No tenés otras facturas por pagar.',
      share:
        'En Compartir GB elegí Enviar o Pedir, el número de otro cliente y cuántos GB. Es gratis.',
      topUp:
        'En Recargar elegí la línea, el monto y cómo pagar. El saldo se acredita al confirmarse el pago.',
      packages:
        'En Packs elegí uno y tocá Activar. Sus datos se suman a los tuyos hasta que vence.',
      needsMobile:
        'Eso es para líneas móviles, y no hay ninguna en tu cuenta. Puedo ayudarte con tus consumos, tu factura o un reclamo.',
      phoneSetup:
        'Tenemos guías paso a paso de internet (APN), buzón de voz y eSIM para cada marca.',
      newCase:
        'Eso lo resuelve nuestro equipo de soporte. Abrí un caso y te responde un agente.',
      greeting:
        '¡Hola! Puedo contarte tus consumos, hasta cuándo te duran los datos, tu saldo o tu factura, y cómo compartir GB, recargar o comprar un pack.',
      thanks: 'Acá estoy si necesitás algo más.',
      unknown:
        'No entendí tu consulta. Probá con otras palabras, o te paso con un agente.',
      agent: 'Puedo pasarte con un agente, que va a ver esta conversación.',
      handedOff:
        'Listo: un agente va a leer esta conversación y responderte acá. Mientras tanto, contanos qué necesitás.',
    },
    open: {
      Usage: 'Ver mis consumos',
      TopUp: 'Recargar',
      Bills: 'Ver mis facturas',
      BillDetail: 'Ver la factura',
      Share: 'Compartir GB',
      Packages: 'Ver packs',
      PhoneSetup: 'Ver las guías',
      NewCase: 'Abrir un caso',
      Movements: 'Ver movimientos',
      Payments: 'Ver mis pagos',
      ShareHistory: 'Ver el historial',
      Trial: 'Ver la prueba',
      Benefits: 'Ver beneficios',
      Stores: 'Ver sucursales',
      Coverage: 'Ver cobertura',
      Devices: 'Ver equipos',
      Settings: 'Abrir Ajustes',
      Support: 'Ver mis casos',
    },
  },
  en: {
    title: 'Assistant',
    welcome: 'How can I help?',
    welcomeHint:
      "Ask about your usage, your balance or your bill. If I don't know, I'll get you an agent.",
    recent: 'Other chats',
    handOff: 'Get me an agent',
    waiting: 'Waiting for an agent',
    withAgent: "You're chatting with an agent",
    leave: 'Leave',
    leaveSpoken: 'Leave the chat with the agent',
    ended:
      'The chat with the agent has ended. If you write again, the assistant answers.',
    quick: {
      usage: 'My usage',
      forecast: 'When will my data run out?',
      balance: 'My balance',
      bill: 'My bill',
      share: 'How do I share GB?',
      agent: 'Talk to an agent',
    },
    microphone: {
      start: 'Dictate',
      stop: 'Stop dictating',
      listening: 'Listening…',
      unavailable:
        "We can't use the microphone. Type your question, or allow it in your settings.",
      not_heard: "I didn't hear you. Try again, or type your question.",
    },
    meters: home.en.meters,
    span: {
      hours: 'less than a day',
      oneDay: 'about 1 day',
      days: 'about {{days}} days',
    },
    requestGb: 'Request GB',
    days: { one: 'On {{from}}', range: 'From {{from}} to {{to}}' },
    answers: {
      usedIn: '{{days}} you used:',
      notReported: '{{days}} no usage has been reported.',
      partly_one: 'Of that period, 1 day has been reported.',
      partly_other: 'Of that period, {{count}} days have been reported.',
      plan: 'Your plan is {{name}}.',
      planData: 'It includes {{amount}} a cycle.',
      planPrice: 'It costs {{amount}} a month.',
      overdue: 'There is {{amount}} in overdue bills.',
      suspended: 'This service is suspended.',
      payToRestore: 'If you pay and it stays suspended, write to us from Help.',
      notSuspended:
        "Nothing shows as suspended. If it isn't working, open a case and we'll look.",
      stillLeft:
        'It still shows {{left}}. The latest usage can take a while to appear.',
      waysOut:
        'You can request GB from another customer, which is free, or add a package.',
      paid: {
        within: {
          some: '{{days}} you paid {{amount}} in the app.',
          none: '{{days}} you made no payments in the app.',
        },
        latest: {
          some: 'Your last payment in the app was {{amount}} ({{when}}).',
          none: 'You have made no payments in the app.',
        },
        elsewhere: "Payments made elsewhere don't show here.",
      },
      nextBill:
        'So far it would be {{amount}} for plans and next-bill top-ups, without any overage. The next cycle closes on {{day}}.',
      noBills: 'A prepaid line has no bill: its plan comes out of the balance.',
      seeBills:
        'Bills has them all: there you can open each, save its PDF or pay it.',
      cannotTell:
        "I can't tell you that for sure. Try a day or a month, or I can get you an agent.",
      whichProduct:
        "I'm not sure which line or service you mean. Name it by its number, if it is one of yours.",
      holderOnly:
        "Only the account's holder sees that. I can tell you about your data and your balance.",
      requestGb:
        "In Share GB choose Request, another customer's number and how many GB. It's free.",
      undoSend:
        "Open the send in History. For the first minutes you can undo it, if they haven't used it; after that, ask for it back.",
      shareHistory:
        'History has all your sends and requests, with their status.',
      expiry: 'Plan & Usage shows when each part of your data expires.',
      movements:
        'Movements shows, day by day, where your data and balance went.',
      trial:
        'Free trial shows whether your line can start it, and how much is left.',
      benefits: 'Benefits has the current discounts and their codes.',
      stores: 'Stores shows the nearest ones, with their hours.',
      coverage: 'In Coverage you can look up any town.',
      devices: 'Devices has the models and their prices.',
      password: 'In Settings you can create or change your password.',
      lostPhone:
        'Open a case right away, so that we suspend the line. In Settings you can sign out on all your devices.',
      cases: 'Support has your cases, with their status and our replies.',
      meter: '{{name}}: {{used}} used, {{left}} left.',
      unlimited: '{{name}}: {{used}} used, with no limit.',
      renews: 'Your plan renews on {{day}}.',
      noData: 'You have no data left.',
      noEstimate:
        "There's no estimate yet: you used no data in the last {{window}} days. You have {{left}} left.",
      lasts:
        "You have {{left}} left. At the past week's pace it will last {{span}}.",
      runsOut: 'It would run out before your plan renews on {{day}}.',
      enough: "That's enough until your plan renews on {{day}}.",
      balance: 'Your balance is {{amount}}.',
      bill: {
        due: 'You have a bill of {{amount}}, due on {{day}}.',
        overdue: 'You have a bill of {{amount}}, which was due on {{day}}.',
      },
      bills: {
        due: 'You have {{bills}} bills, {{amount}} in all. The first is due on {{day}}.',
        overdue:
          'You have {{bills}} bills, {{amount}} in all. The first was due on {{day}}.',
      },
      nothingDue: 'You have no bills to pay.',
      paymentPending:
        "We're confirming your payment. You have no other bills to pay.",
      share:
        "In Share GB choose Send or Request, another customer's number and how many GB. It's free.",
      topUp:
        'In Top up choose the line, the amount and how to pay. The balance arrives once the payment is confirmed.',
      packages:
        'In Packages choose one and tap Activate. Its data adds to yours until it expires.',
      needsMobile:
        "That's for mobile lines, and your account has none. I can help with your usage, your bill or a fault.",
      phoneSetup:
        'We have step-by-step guides to internet (APN), voicemail and eSIM for each brand.',
      newCase:
        "That's one for our support team. Open a case and an agent will reply.",
      greeting:
        'Hello! I can tell you your usage, how long your data will last, your balance or your bill, and how to share GB, top up or buy a package.',
      thanks: "I'm here if you need anything else.",
      unknown:
        "I didn't understand that. Try other words, or I can get you an agent.",
      agent: 'I can get you an agent, who will see this chat.',
      handedOff:
        'Done: an agent will read this chat and reply here. Meanwhile, tell us what you need.',
    },
    open: {
      Usage: 'See my usage',
      TopUp: 'Top up',
      Bills: 'See my bills',
      BillDetail: 'See the bill',
      Share: 'Share GB',
      Packages: 'See packages',
      PhoneSetup: 'See the guides',
      NewCase: 'Open a case',
      Movements: 'See Movements',
      Payments: 'See my payments',
      ShareHistory: 'See History',
      Trial: 'See the trial',
      Benefits: 'See benefits',
      Stores: 'See stores',
      Coverage: 'See coverage',
      Devices: 'See devices',
      Settings: 'Open Settings',
      Support: 'See my cases',
    },
  },
});
