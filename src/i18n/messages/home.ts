import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  es: {
    hello: 'Hola,',
    account: 'Tu cuenta',
    planStates: {
      running: 'Se renueva el {{day}}',
      upcoming: 'Empieza el {{day}}',
      unpaid: 'Sin renovar',
    },
    owed: 'Debés {{amount}}: salen de tus próximos datos.',
    overage: 'Llevás {{amount}} de excedente en este ciclo.',
    available: 'disponibles',
    seeUsage: 'Abre tu plan y tus consumos',
    meters: { data: 'Datos', minutes: 'Minutos', sms: 'SMS' },
    outOf: 'de {{total}}',
    unlimited: 'usados · sin límite',
    spokenLeft: '{{name}}: te quedan {{amount}} de {{total}}',
    spokenUsed: '{{name}}: usaste {{amount}}, sin límite',
  },
  en: {
    hello: 'Hello,',
    account: 'Your account',
    planStates: {
      running: 'Renews on {{day}}',
      upcoming: 'Starts on {{day}}',
      unpaid: 'Not renewed',
    },
    owed: 'You owe {{amount}}: it comes out of your next data.',
    overage: "You're {{amount}} over your allowance this cycle.",
    available: 'available',
    seeUsage: 'Opens your plan and usage',
    meters: { data: 'Data', minutes: 'Minutes', sms: 'SMS' },
    outOf: 'of {{total}}',
    unlimited: 'used · no limit',
    spokenLeft: '{{name}}: {{amount}} left of {{total}}',
    spokenUsed: '{{name}}: {{amount}} used, no limit',
  },
});
