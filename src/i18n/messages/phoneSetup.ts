import { defineMessages } from '../defineMessages';

const makers = {
  samsung: 'Samsung',
  motorola: 'Motorola',
  xiaomi: 'Xiaomi',
  iphone: 'iPhone',
};
const codes = { apn: 'APN', mcc: 'MCC', mnc: 'MNC' };

export const phoneSetup = defineMessages({
  es: {
    title: 'Configurar el celular',
    maker: 'Marca del celular',
    makers: { ...makers, android: 'Otro Android' },
    topic: 'Qué querés configurar',
    topics: { apn: 'APN', voicemail: 'Buzón', esim: 'eSIM' },
    goals: {
      apn: 'Conectate a internet',
      voicemail: 'Activá tu buzón de voz',
      esim: 'Instalá tu eSIM',
    },
    values: 'Datos del APN',
    fields: { ...codes, name: 'Nombre', user: 'Usuario' },
    mayDiffer:
      'Los nombres de los menús pueden cambiar según el modelo y la versión.',
    stuck: '¿No funcionó? Abrí un caso',
    steps: {
      openMenu: 'Abrí {{menu}}.',
      addApn: 'Tocá Agregar o el signo +.',
      typeApn: 'Completá los datos de abajo y dejá el resto como está.',
      chooseApn: 'Guardá desde el menú y elegí {{brand}} en la lista.',
      typeIphoneApn: 'En Datos celulares, completá los datos de abajo.',
      leaveToSave: 'Volvé atrás: los cambios se guardan solos.',
      testData: 'Reiniciá el celular, apagá el wifi y abrí una página.',
      typeVoicemail: 'En el número del buzón, escribí {{voicemail}} y guardá.',
      callVoicemail: 'Llamá al {{voicemail}} desde tu línea.',
      recordGreeting:
        'Seguí las indicaciones para elegir tu clave y grabar tu saludo.',
      getQr: 'Pedí tu código QR en una sucursal o llamando al {{help}}.',
      joinWifi: 'Conectá el celular a una red wifi.',
      scanQr:
        'Elegí usar un código QR y escanealo. Si no aparece la opción de eSIM, tu modelo no la admite.',
      useEsim: 'Confirmá y elegí {{brand}} para llamadas y datos.',
    },
    menus: {
      samsung: {
        apn: 'Ajustes › Conexiones › Redes móviles › Nombres de punto de acceso',
        voicemail: 'Teléfono › Más opciones › Ajustes › Buzón de voz',
        esim: 'Ajustes › Conexiones › Administrador de SIM › Añadir eSIM',
      },
      motorola: {
        apn: 'Configuración › Internet y redes › Red móvil › Nombres de puntos de acceso',
        voicemail:
          'Teléfono › Configuración › Buzón de voz › Configuración avanzada',
        esim: 'Configuración › Internet y redes › Red móvil › Agregar eSIM',
      },
      xiaomi: {
        apn: 'Ajustes › Tarjetas SIM y redes móviles › tu SIM › Nombres de puntos de acceso',
        voicemail: 'Teléfono › Ajustes › Buzón de voz › Ajustes avanzados',
        esim: 'Ajustes › Tarjetas SIM y redes móviles › Administrar eSIM',
      },
      iphone: {
        apn: 'Configuración › Red celular › Red de datos celulares',
        voicemail: 'Teléfono › Teclado',
        esim: 'Configuración › Red celular › Agregar eSIM',
      },
      android: {
        apn: 'Configuración › Internet y redes › SIM › Nombres de puntos de acceso',
        voicemail: 'Teléfono › Configuración › Buzón de voz',
        esim: 'Configuración › Internet y redes › SIM › Agregar SIM',
      },
    },
  },
  en: {
    title: 'Phone Setup',
    maker: 'Phone brand',
    makers: { ...makers, android: 'Other Android' },
    topic: 'What to set up',
    topics: { apn: 'APN', voicemail: 'Voicemail', esim: 'eSIM' },
    goals: {
      apn: 'Get online',
      voicemail: 'Turn on your voicemail',
      esim: 'Install your eSIM',
    },
    values: 'APN values',
    fields: { ...codes, name: 'Name', user: 'Username' },
    mayDiffer: 'Menu names can differ between models and versions.',
    stuck: "Didn't work? Open a case",
    steps: {
      openMenu: 'Open {{menu}}.',
      addApn: 'Tap Add or the + sign.',
      typeApn: 'Fill in the values below and leave the rest as it is.',
      chooseApn: 'Save from the menu, then choose {{brand}} in the list.',
      typeIphoneApn: 'Under Mobile Data, fill in the values below.',
      leaveToSave: 'Go back: the changes save by themselves.',
      testData: 'Restart the phone, turn Wi-Fi off and open a web page.',
      typeVoicemail: 'Set the voicemail number to {{voicemail}} and save.',
      callVoicemail: 'Call {{voicemail}} from your line.',
      recordGreeting:
        'Follow the prompts to choose a PIN and record your greeting.',
      getQr: 'Ask for your QR code at a store or by calling {{help}}.',
      joinWifi: 'Connect the phone to Wi-Fi.',
      scanQr:
        "Choose to use a QR code, and scan it. If there is no eSIM option, your model doesn't take one.",
      useEsim: 'Confirm, and choose {{brand}} for calls and data.',
    },
    menus: {
      samsung: {
        apn: 'Settings › Connections › Mobile networks › Access Point Names',
        voicemail: 'Phone › More options › Settings › Voicemail',
        esim: 'Settings › Connections › SIM manager › Add eSIM',
      },
      motorola: {
        apn: 'Settings › Network & internet › Mobile network › Access Point Names',
        voicemail: 'Phone › Settings › Voicemail › Advanced settings',
        esim: 'Settings › Network & internet › Mobile network › Add eSIM',
      },
      xiaomi: {
        apn: 'Settings › SIM cards & mobile networks › your SIM › Access point names',
        voicemail: 'Phone › Settings › Voicemail › Advanced settings',
        esim: 'Settings › SIM cards & mobile networks › Manage eSIM',
      },
      iphone: {
        apn: 'Settings › Mobile Service › Mobile Data Network',
        voicemail: 'Phone › Keypad',
        esim: 'Settings › Mobile Service › Add eSIM',
      },
      android: {
        apn: 'Settings › Network & internet › SIMs › Access Point Names',
        voicemail: 'Phone › Settings › Voicemail',
        esim: 'Settings › Network & internet › SIMs › Add SIM',
      },
    },
  },
});
