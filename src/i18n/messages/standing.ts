import { defineMessages } from '../defineMessages';
import { share } from './share';

export const standing = defineMessages({
  es: {
    title: 'Envíos automáticos',
    one: 'Envío automático',
    add: 'Nuevo envío automático',
    end: 'Dar de baja este envío',
    gone: 'Ese envío automático ya se dio de baja',
    count_zero: 'Regalá GB todos los meses, sin acordarte',
    count_one: '1 activo',
    count_other: '{{count}} activos',
    empty: 'No hay envíos automáticos',
    emptyHint: 'Sirven para enviarle GB a alguien cada mes.',
    emptyFamily:
      'Sirven para enviar GB cada mes, o cuando a una línea de tu cuenta le quedan pocos.',
    setBy: 'Los de tu cuenta los decide {{holder}}.',
    to: 'A {{to}}',
    from: 'De {{from}}',
    fromLine: 'desde {{from}}',
    toLine: 'para {{to}}',
    whenLabel: 'Cuándo',
    when: { each_cycle: 'Cada mes', when_low: 'Si le queda poco' },
    about: {
      each_cycle:
        'Se envía cada vez que se renueva el plan, a partir del {{day}}.',
      when_low:
        'Se envía cuando esa línea tiene menos de {{low}}, siempre que a la que envía no le pase lo mismo.',
    },
    keepsLimits: 'Respeta tus límites: si uno lo frena, te avisamos.',
    next: 'el próximo, el {{day}}',
    runs_one: '{{done}} de 1 vez en este ciclo',
    runs_other: '{{done}} de {{count}} veces en este ciclo',
    timesLabel: 'Como mucho, por ciclo',
    times_one: '1 vez',
    times_other: '{{count}} veces',
    repeat: 'Repetir cada mes',
    notRepeated: 'Se envió, pero no se va a repetir. {{why}}',
    notSent: 'No salió el envío automático de {{amount}} a {{name}}',
    stopped: 'No salió ({{when}}). {{why}}.',
    stops: {
      not_enough_data: 'No alcanzaban los datos',
      own_limit: 'Lo frenó un límite de la línea',
      daily_limit: 'La línea ya había hecho todos sus envíos del día',
      line_suspended: 'Una de las dos líneas estaba suspendida',
      sharing_unavailable: 'Compartir GB no estaba disponible',
      recipient_full: 'La otra línea no podía recibirlo',
      other: 'Escribinos desde Ayuda para saber por qué',
    },
    reasons: {
      ...share.es.reasons,
      gb_out_of_range: share.es.limits.outOfRange,
      own_limit:
        'Los límites de esa línea no le permiten enviarle a ese número. Cambialos en Límites.',
      not_in_account:
        'Eso solo se puede con líneas de tu cuenta. Elegí Cada mes.',
      already_standing:
        'Ya hay un envío automático así a ese número. Cambialo desde la lista.',
      too_many_standing_gifts:
        'Esa línea no admite más envíos automáticos. Dá de baja alguno.',
    },
  },
  en: {
    title: 'Standing gifts',
    one: 'Standing gift',
    add: 'New standing gift',
    end: 'End this gift',
    gone: 'That standing gift has ended',
    count_zero: 'Give GB every month, without having to remember',
    count_one: '1 running',
    count_other: '{{count}} running',
    empty: 'No standing gifts',
    emptyHint: 'They send somebody GB each month.',
    emptyFamily:
      'They send GB each month, or when a line on your account runs low.',
    setBy: '{{holder}} sets those on your account.',
    to: 'To {{to}}',
    from: 'From {{from}}',
    fromLine: 'from {{from}}',
    toLine: 'for {{to}}',
    whenLabel: 'When',
    when: { each_cycle: 'Each month', when_low: 'When low' },
    about: {
      each_cycle: 'It goes each time the plan renews, starting on {{day}}.',
      when_low:
        "It goes when that line has under {{low}}, unless it would leave the sender's the same way.",
    },
    keepsLimits: "It keeps your limits: if one stops it, we'll tell you.",
    next: 'next on {{day}}',
    runs_one: '{{done}} of 1 time this cycle',
    runs_other: '{{done}} of {{count}} times this cycle',
    timesLabel: 'At most, each cycle',
    times_one: 'Once',
    times_other: '{{count}} times',
    repeat: 'Repeat each month',
    notRepeated: "It was sent, but won't repeat. {{why}}",
    notSent: "The standing gift of {{amount}} to {{name}} didn't go",
    stopped: "It didn't go ({{when}}). {{why}}.",
    stops: {
      not_enough_data: "There wasn't enough data",
      own_limit: "One of the line's limits stopped it",
      daily_limit: "The line had made all of that day's sends",
      line_suspended: 'One of the two lines was suspended',
      sharing_unavailable: "Share GB wasn't available",
      recipient_full: "The other line couldn't take it",
      other: 'Write to us from Help to learn why',
    },
    reasons: {
      ...share.en.reasons,
      gb_out_of_range: share.en.limits.outOfRange,
      own_limit:
        "That line's limits don't let it send to that number. Change them in Limits.",
      not_in_account:
        'That works only for lines on your account. Choose Each month.',
      already_standing:
        'There is already such a gift to that number. Change it from the list.',
      too_many_standing_gifts:
        "That line can't have more standing gifts. End one first.",
    },
  },
});
