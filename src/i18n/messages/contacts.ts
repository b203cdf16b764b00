import { defineMessages } from '../defineMessages';
import { common } from './common';

export const contacts = defineMessages({
  es: {
    tile: 'Contactos',
    title: 'Contactos en la nube',
    add: 'Agregar contacto',
    addFirst: 'Agregá tu primer contacto',
    none: 'Todavía no tenés contactos',
    noneHint:
      'Guardalos una vez y los ves en cualquier dispositivo donde ingreses.',
    count_one: '{{amount}} contacto',
    count_other: '{{amount}} contactos',
    offline: 'Sin conexión. Tus cambios se sincronizan cuando te conectes.',
    unsent: 'Sin enviar',
    sendGb: 'Enviar GB',
    requestGb: 'Pedir GB',
    editOrDelete: 'Editar o eliminar',
    search: {
      label: 'Buscar por nombre o número',
      none: 'No encontramos a nadie',
      noneHint: 'Probá con una parte del nombre o del número.',
    },
    form: {
      newTitle: 'Nuevo contacto',
      editTitle: 'Editar contacto',
      name: 'Nombre',
      phone: 'Teléfono',
      phoneHint: 'Con código de área, como 11 5555-0142.',
      twin: 'Ya guardaste este número como {{name}}.',
      save: 'Guardar contacto',
      saved: 'Contacto guardado',
      delete: 'Eliminar contacto',
      deleteTitle: '¿Eliminar a {{name}}?',
      deleteHint:
        'Se borra de tus contactos en la nube, en todos tus dispositivos.',
      confirmDelete: 'Eliminar',
      deleted: 'Contacto eliminado',
      gone: 'Este contacto ya no existe',
      seeAll: 'Ver mis contactos',
    },
    pick: {
      send: 'Enviar GB a…',
      request: 'Pedir GB a…',
      source: 'Dónde buscar',
      cloud: 'En la nube',
      phone: 'En el teléfono',
    },
    phoneBook: {
      title: 'Contactos del teléfono',
      add: 'Agregar desde el teléfono',
      whichNumber: '¿Qué número de {{name}}?',
      none: 'No vemos contactos con número',
      noneHint:
        'Revisá en los ajustes del teléfono qué contactos compartís con la app, o escribí el número.',
      openSettings: 'Abrir los ajustes del teléfono',
      permission_refused: {
        title: 'Sin permiso para ver tus contactos',
        hint: 'Podés darlo en los ajustes del teléfono, o volver y escribir el número. Solo usamos el contacto que elijas.',
      },
      unreadable: {
        title: 'No pudimos leer tus contactos',
        hint: 'Probá de nuevo, o volvé y escribí el número.',
      },
      no_phone_book: {
        title: 'Disponible en la app del teléfono',
        hint: 'Desde el navegador, volvé y escribí el número.',
      },
    },
    reasons: {
      ...common.es.reasons,
      missing_name: 'Escribí un nombre.',
      missing_number: 'Escribí un número, como 11 5555-0142.',
      name_too_long: 'El nombre puede tener hasta {{most}} caracteres.',
      too_many_contacts:
        'Llegaste al máximo de {{most}} contactos. Eliminá alguno para agregar otro.',
      too_many_unsent:
        'Hay demasiados cambios sin enviar. Conectate para sincronizarlos y probá de nuevo.',
    },
  },
  en: {
    tile: 'Cloud Contacts',
    title: 'Cloud Contacts',
    add: 'Add contact',
    addFirst: 'Add your first contact',
    none: 'No contacts yet',
    noneHint: 'Save them once, and see them on any device where you sign in.',
    count_one: '{{amount}} contact',
    count_other: '{{amount}} contacts',
    offline: "You're offline. Your changes will sync when you reconnect.",
    unsent: 'Unsent',
    sendGb: 'Send GB',
    requestGb: 'Request GB',
    editOrDelete: 'Edit or delete',
    search: {
      label: 'Search by name or number',
      none: 'Nobody found',
      noneHint: 'Try a part of the name or of the number.',
    },
    form: {
      newTitle: 'New contact',
      editTitle: 'Edit contact',
      name: 'Name',
      phone: 'Phone number',
      phoneHint: 'With its area code, like 11 5555-0142.',
      twin: 'You already saved this number as {{name}}.',
      save: 'Save contact',
      saved: 'Contact saved',
      delete: 'Delete contact',
      deleteTitle: 'Delete {{name}}?',
      deleteHint: 'This removes them from Cloud Contacts on all your devices.',
      confirmDelete: 'Delete',
      deleted: 'Contact deleted',
      gone: 'This contact no longer exists',
      seeAll: 'See my contacts',
    },
    pick: {
      send: 'Send GB to…',
      request: 'Request GB from…',
      source: 'Where to look',
      cloud: 'In the cloud',
      phone: 'On this phone',
    },
    phoneBook: {
      title: 'Phone contacts',
      add: 'Add from this phone',
      whichNumber: 'Which number for {{name}}?',
      none: 'We see no contacts with a number',
      noneHint:
        "Check in the phone's settings which contacts you share with the app, or type the number.",
      openSettings: "Open the phone's settings",
      permission_refused: {
        title: 'No permission to see your contacts',
        hint: "You can give it in the phone's settings, or go back and type the number. We use only the contact that you pick.",
      },
      unreadable: {
        title: "We couldn't read your contacts",
        hint: 'Try again, or go back and type the number.',
      },
      no_phone_book: {
        title: 'Available in the phone app',
        hint: 'In a browser, go back and type the number.',
      },
    },
    reasons: {
      ...common.en.reasons,
      missing_name: 'Type a name.',
      missing_number: 'Type a number, like 11 5555-0142.',
      name_too_long: 'A name can have up to {{most}} characters.',
      too_many_contacts:
        "You've reached the limit of {{most}} contacts. Delete one to add another.",
      too_many_unsent:
        'Too many changes are unsent. Connect to sync them, then try again.',
    },
  },
});
