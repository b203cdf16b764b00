import { defineMessages } from '../defineMessages';
import { common } from './common';

export { agentConsole } from './agentConsole';
export { assistant } from './assistant';
export { phoneSetup } from './phoneSetup';

export const support = defineMessages({
  es: {
    help: {
      title: 'Ayuda',
      hints: {
        Assistant: 'Respuestas al instante, por voz o texto',
        Support: 'Abrí un caso y seguilo con un agente',
        PhoneSetup: 'Internet, buzón de voz y eSIM',
        Stores: 'Horarios y cómo llegar',
        Coverage: 'Dónde hay señal 4G',
      },
      callUs: 'Llamanos',
      fromMobile: 'Desde tu celular {{brand}}',
      fromAnywhere: 'Desde cualquier teléfono',
    },
    title: 'Soporte',
    none: 'Todavía no tenés casos',
    noneHint: 'Contanos qué pasa y un agente te responde acá.',
    openFirst: 'Abrí tu primer caso',
    newCase: 'Nuevo caso',
    caseTitle: 'Tu caso',
    reference: 'Número de caso',
    opened: 'Creado',
    missing: 'No encontramos esta conversación',
    missingHint: 'Elegila de nuevo en la lista.',
    received: 'Recibimos tu caso. Un agente te va a responder acá.',
    resolved: {
      user: 'Resuelto. Si el problema sigue, respondé para reabrirlo (límite: {{until}}).',
      agent: 'Resuelto. Se reabre si el cliente responde (límite: {{until}}).',
    },
    closed: 'Este caso está cerrado. Si necesitás algo más, abrí uno nuevo.',
    earlier: 'Ver mensajes anteriores',
    message: 'Mensaje',
    messagePlaceholder: 'Escribí un mensaje',
    send: 'Enviar',
    sending: 'Enviando',
    senders: { own: 'Vos', user: 'Cliente', agent: 'Agente', bot: 'Asistente' },
    replied: {
      CaseDetail: 'Un agente respondió tu caso',
      Assistant: 'Un agente te escribió en el chat',
    },
    form: {
      product: 'Producto',
      category: 'Categoría',
      description: 'Descripción',
      placeholder: 'Contanos qué pasa y desde cuándo',
      submit: 'Abrir el caso',
    },
    photo: {
      label: 'Foto (opcional)',
      camera: 'Sacar foto',
      library: 'Elegir foto',
      remove: 'Quitar la foto',
      attached: 'Foto adjunta',
      enlarge: 'Ampliar la foto',
    },
    categories: {
      no_service: 'Sin servicio',
      slow_connection: 'Conexión lenta',
      calls: 'Llamadas',
      billing: 'Facturación',
      equipment: 'Equipo o SIM',
      cancel_service: 'Baja del servicio',
      other: 'Otro tema',
    },
    statuses: {
      open: 'Abierto',
      in_progress: 'En curso',
      waiting_user: 'Falta tu respuesta',
      resolved: 'Resuelto',
      closed: 'Cerrado',
    },
    reasons: {
      ...common.es.reasons,
      no_category: 'Elegí una categoría.',
      empty_message: 'Escribí qué pasa.',
      message_too_long:
        'El texto supera los {{longest}} caracteres. Acortalo y mandá el resto en otro mensaje.',
      photo_too_large:
        'Aun achicada, la foto pesa más de {{largestKB}} KB. Recortala o elegí otra.',
      invalid_photo: 'No pudimos leer esa imagen. Elegí una foto JPG o PNG.',
      photo_unavailable:
        'No podemos usar la cámara o tus fotos. Dales permiso en los ajustes, o seguí sin foto.',
      case_closed: 'El caso ya se cerró. Hace falta abrir uno nuevo.',
      chat_ended: 'El chat acaba de terminar, y el mensaje no se envió.',
      cannot_call:
        'Este dispositivo no puede llamar. Marcá el número desde un teléfono.',
    },
  },
  en: {
    help: {
      title: 'Help',
      hints: {
        Assistant: 'Instant answers, by voice or text',
        Support: 'Open a case and follow it with an agent',
        PhoneSetup: 'Internet, voicemail and eSIM',
        Stores: 'Opening hours and directions',
        Coverage: 'Where there is 4G signal',
      },
      callUs: 'Call us',
      fromMobile: 'From your {{brand}} mobile',
      fromAnywhere: 'From any phone',
    },
    title: 'Support',
    none: 'No cases yet',
    noneHint: "Tell us what's wrong and an agent will reply here.",
    openFirst: 'Open your first case',
    newCase: 'New case',
    caseTitle: 'Your case',
    reference: 'Case number',
    opened: 'Created',
    missing: "We couldn't find this conversation",
    missingHint: 'Pick it again from the list.',
    received: 'We have your case. An agent will reply here.',
    resolved: {
      user: 'Resolved. If the problem is still there, reply by {{until}} to reopen it.',
      agent: 'Resolved. It reopens if the customer replies by {{until}}.',
    },
    closed: 'This case is closed. If you need anything else, open a new one.',
    earlier: 'Show earlier messages',
    message: 'Message',
    messagePlaceholder: 'Write a message',
    send: 'Send',
    sending: 'Sending',
    senders: { own: 'You', user: 'Customer', agent: 'Agent', bot: 'Assistant' },
    replied: {
      CaseDetail: 'An agent replied to your case',
      Assistant: 'An agent wrote in your chat',
    },
    form: {
      product: 'Product',
      category: 'Category',
      description: 'Description',
      placeholder: "Tell us what's wrong, and since when",
      submit: 'Open case',
    },
    photo: {
      label: 'Photo (optional)',
      camera: 'Take photo',
      library: 'Choose photo',
      remove: 'Remove photo',
      attached: 'Attached photo',
      enlarge: 'Enlarge photo',
    },
    categories: {
      no_service: 'No service',
      slow_connection: 'Slow connection',
      calls: 'Calls',
      billing: 'Billing',
      equipment: 'Equipment or SIM',
      cancel_service: 'Cancel a service',
      other: 'Something else',
    },
    statuses: {
      open: 'Open',
      in_progress: 'In progress',
      waiting_user: 'Waiting for you',
      resolved: 'Resolved',
      closed: 'Closed',
    },
    reasons: {
      ...common.en.reasons,
      no_category: 'Choose a category.',
      empty_message: "Write what's wrong.",
      message_too_long:
        'The text is over {{longest}} characters. Shorten it, and send the rest in another message.',
      photo_too_large:
        'Even scaled down, the photo is over {{largestKB}} KB. Crop it or choose another.',
      invalid_photo: "We couldn't read that image. Choose a JPG or PNG photo.",
      photo_unavailable:
        "We can't use the camera or your photos. Allow them in your settings, or go on without a photo.",
      case_closed: 'The case has closed. It takes a new one now.',
      chat_ended: "The chat has just ended, so the message wasn't sent.",
      cannot_call: "This device can't make calls. Dial the number on a phone.",
    },
  },
});
