import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  es: {
    hello: 'Hola,',
    account: 'Tu cuenta',
    renews: 'Se renueva el {{day}}',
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
    renews: 'Renews on {{day}}',
    seeUsage: 'Opens your plan and usage',
    meters: { data: 'Data', minutes: 'Minutes', sms: 'SMS' },
    outOf: 'of {{total}}',
    unlimited: 'used · no limit',
    spokenLeft: '{{name}}: {{amount}} left of {{total}}',
    spokenUsed: '{{name}}: {{amount}} used, no limit',
  },
});
