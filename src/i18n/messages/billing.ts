import { defineMessages } from '../defineMessages';
import { common } from './common';

export const billing = defineMessages({
  es: {
    balance: 'Saldo',
    service: 'Servicio',
    pay: 'Pagar',
    payBill: 'Pagar factura',
    dueOn: 'Vence el {{day}}',
    wasDueOn: 'Venció el {{day}}',
    otherBills_one: 'Tenés 1 factura por pagar de otro producto',
    otherBills_other: 'Tenés {{count}} facturas por pagar de otros productos',
    nothingDue: {
      atAll: 'Estás al día: no hay nada por pagar',
      forNow: 'Tus facturas están al día',
      here: 'Este producto no tiene facturas por pagar',
    },
    negativeBalance: 'Saldo negativo: sale de tu próxima recarga',
    waiting: {
      total: 'Recargas para tu próxima factura',
      hint: 'Va en tu próxima factura',
      badge: 'A facturar',
    },
    alerts: {
      failed: 'Tu pago de {{amount}} no se hizo ({{title}}, {{service}}).',
      seeFailed: 'Ver el pago que no se hizo',
      overdue_one: 'Tenés una factura vencida de {{amount}} ({{service}}).',
      overdue_other: 'Tenés {{count}} facturas vencidas, por {{amount}}.',
      payOverdue: 'Pagar la factura vencida',
      suspended: {
        owed: 'Este servicio está suspendido y tiene una deuda vencida de {{amount}}. Pagala para que podamos reactivarlo.',
        pending:
          'Este servicio sigue suspendido mientras esperamos la confirmación de tu pago.',
        paid: 'Ya pagaste la deuda vencida. El servicio sigue suspendido hasta que procesemos el pago. Si no vuelve, llamanos al {{help}}.',
        none: 'Este servicio está suspendido. Para reactivarlo, llamanos al {{help}}.',
      },
    },
    refund: {
      title: 'Reintegro',
      sentence:
        '{{why}} Te corresponde un reintegro de {{amount}}. Si no lo recibís, llamanos al {{help}}.',
      causes: {
        paid_twice: 'La factura se pagó dos veces.',
        bill_void: 'Anulamos la factura que pagaste.',
        balance_left: 'Quedó saldo en una línea que ya no tenés.',
      },
    },
    nextToPay: 'Por pagar: {{service}}',
    awaitingConfirmation:
      '{{what}} de {{amount}}: esperamos la confirmación del pago.',
    totalOf: 'Total de {{bills}} facturas impagas',
    bills: {
      title: 'Facturas',
      dueDate: 'Vencimiento: {{day}}',
      empty: 'Todavía no tenés facturas',
      emptyHint:
        'Aparecen acá al cerrar cada ciclo. Las líneas prepagas no tienen factura.',
      statuses: {
        unpaid: 'Impaga',
        pending: 'Pendiente',
        paid: 'Pagada',
        overdue: 'Vencida',
        credit: 'A favor',
        void: 'Anulada',
      },
    },
    bill: {
      title: 'Factura',
      period: 'Período',
      dueDate: 'Vencimiento',
      number: 'N.º de factura',
      items: 'Detalle',
      topUpOn: 'Recarga del {{day}}',
      total: 'Total',
      iva: 'IVA incluido ({{percent}}\u00a0%)',
      seePayment: 'Ver el comprobante',
      about: {
        reversed:
          'El pago de esta factura fue rechazado o devuelto, así que quedó por pagar.',
        credit: 'Es un saldo a tu favor: no hay nada por pagar.',
        void: 'Anulamos esta factura: no hay nada por pagar.',
      },
    },
    pdf: {
      download: 'Descargar PDF',
      saved: 'Guardamos la factura en Descargas.',
      unreadable: 'No pudimos mostrarla. Guardala y abrila con otra app.',
    },
    topUp: {
      title: 'Recarga',
      action: 'Recargar',
      thisLine: 'Recargar esta línea',
      howMuch: '¿Cuánto querés cargar?',
      amount: 'Monto en pesos',
      range: 'Cualquier monto entre {{min}} y {{max}}.',
      balanceAfter: 'Después de la recarga',
      forPackage: 'Cargá {{amount}} o más para activar {{name}}.',
      faults: {
        invalid_input: 'Elegí un monto o escribilo, como 1.500 o 1.500,50.',
        amount_out_of_range: 'La recarga tiene que ser de {{min}} a {{max}}.',
      },
    },
    payment: {
      title: 'Pago',
      method: 'Medio de pago',
      pay: 'Pagar {{amount}}',
      charge: 'Cargar {{amount}} a mi factura',
      changed: 'El importe cambió: era {{from}} y ahora es {{to}}.',
      methods: {
        card: 'Tarjeta',
        wallet: 'Billetera',
        next_bill: 'Próxima factura',
      },
      about: {
        wallet:
          'El pago queda pendiente hasta que tu billetera virtual lo confirme.',
        next_bill:
          'El saldo se acredita ahora y lo pagás con tu próxima factura.',
      },
      obstacles: {
        overdue:
          'Cuando pagues tu factura vencida vas a poder cargar recargas a la próxima.',
        limit: 'Podés cargar hasta {{limit}} en recargas a tu próxima factura.',
      },
    },
    card: {
      number: 'Número de tarjeta',
      any: 'De crédito o de débito',
      test: 'Tarjeta de prueba: {{number}}',
      expiry: 'Vencimiento',
      expiryPattern: 'MM/AA',
      cvv: 'Código de seguridad',
      digits: '{{digits}} dígitos',
      holder: 'Nombre en la tarjeta',
      ending: '{{brand}} terminada en {{last4}}',
      faults: {
        number: 'Ese número no es de una tarjeta. Revisá los dígitos.',
        expiry: 'Escribí mes y año: MM/AA.',
        expired: 'La tarjeta está vencida.',
        cvv: 'Revisá el código de la tarjeta.',
        holder: 'Escribí el nombre como figura en la tarjeta.',
      },
    },
    receipt: {
      title: 'Comprobante',
      headings: {
        pending: 'Pago pendiente',
        succeeded: 'Pago aprobado',
        failed: 'El pago no se hizo',
        reversed: 'Pago devuelto',
        unknown: 'Hay novedades de este pago',
      },
      pendingHint:
        'Estamos esperando la confirmación del pago. No hace falta que pagues de nuevo.',
      delivered: {
        bill: 'Tu factura quedó pagada.',
        topup: 'El saldo ya está en tu línea.',
        next_bill: 'El saldo ya está en tu línea. Lo pagás con tu factura.',
        package: 'El pack ya está activo.',
      },
      for: 'Concepto',
      reversedHint:
        'Tu banco o tu billetera devolvió este pago, así que no cuenta para la factura.',
      date: 'Fecha',
      reference: 'Operación',
      tryAgain: 'Probar de nuevo',
      backToPackage: 'Volver al pack',
    },
    history: {
      title: 'Historial de pagos',
      empty: 'Todavía no hiciste pagos',
      emptyHint: 'Acá vas a encontrar el comprobante de cada uno.',
      statuses: {
        pending: 'Pendiente',
        succeeded: 'Aprobado',
        failed: 'No se hizo',
        reversed: 'Devuelto',
        unknown: common.es.unknown.label,
      },
    },
    causes: {
      declined:
        'El pago fue rechazado y no se cobró nada. Probá con otro medio.',
      insufficient_funds:
        'No hay fondos suficientes y no se cobró nada. Probá con otro medio.',
      timed_out:
        'La confirmación no llegó a tiempo y anulamos el pago. Podés probar de nuevo.',
      undeliverable:
        'La línea ya no está en tu cuenta, así que te devolvemos el dinero.',
    },
    reasons: {
      ...common.es.reasons,
      amount_mismatch: 'El importe cambió. Revisalo y confirmá de nuevo.',
      amount_out_of_range: 'Volvé y elegí un monto de {{min}} a {{max}}.',
      invalid_card: 'Los datos de la tarjeta no son válidos. Revisalos.',
      already_paid: 'Esta factura ya está pagada. No hace falta nada más.',
      payment_in_progress:
        'Esta factura ya tiene un pago pendiente. Esperá a que se confirme.',
      next_bill_unavailable:
        'No podemos cargarlo a tu próxima factura. Elegí otro medio de pago.',
      package_unavailable: 'Ese pack no es para esta línea. Elegí otro.',
      too_many_packages:
        'Esa línea tiene demasiados packs sin usar. Usá alguno y volvé a comprar.',
      payments_unavailable:
        'Por ahora no podemos cobrar con tarjeta ni billetera. Escribinos desde Ayuda.',
      not_owed: 'Esa factura ya no está por pagar. Revisá tus facturas.',
      nothing_owed: 'No tenés facturas por pagar',
      not_saved:
        'No pudimos guardarla. Revisá el espacio y el permiso de almacenamiento.',
    },
  },
  en: {
    balance: 'Balance',
    service: 'Service',
    pay: 'Pay',
    payBill: 'Pay bill',
    dueOn: 'Due {{day}}',
    wasDueOn: 'Was due {{day}}',
    otherBills_one: '1 bill to pay for another product',
    otherBills_other: '{{count}} bills to pay for other products',
    nothingDue: {
      atAll: "You're up to date: nothing to pay",
      forNow: 'Your bills are up to date',
      here: 'This product has no bills to pay',
    },
    negativeBalance: 'Negative balance: it comes out of your next top-up',
    waiting: {
      total: 'Top-ups for your next bill',
      hint: 'Goes on your next bill',
      badge: 'Waiting',
    },
    alerts: {
      failed: 'Your payment of {{amount}} failed ({{title}}, {{service}}).',
      seeFailed: 'View the failed payment',
      overdue_one: 'You have an overdue bill of {{amount}} ({{service}}).',
      overdue_other: 'You have {{count}} overdue bills, for {{amount}}.',
      payOverdue: 'Pay the overdue bill',
      suspended: {
        owed: 'This service is suspended, and has {{amount}} overdue. Pay it so that we can restore the service.',
        pending:
          'This service stays suspended while we wait for your payment to be confirmed.',
        paid: "You've paid what was overdue. The service stays suspended until we process the payment. If it doesn't come back, call {{help}}.",
        none: 'This service is suspended. To restore it, call {{help}}.',
      },
    },
    refund: {
      title: 'Refund',
      sentence:
        "{{why}} You're due a refund of {{amount}}. If it doesn't reach you, call {{help}}.",
      causes: {
        paid_twice: 'The bill was paid twice.',
        bill_void: 'We voided the bill that you paid.',
        balance_left: 'A line that you no longer have had a balance.',
      },
    },
    nextToPay: 'Next to pay: {{service}}',
    awaitingConfirmation:
      '{{what}} of {{amount}}: the payment awaits confirmation.',
    totalOf: 'Total of {{bills}} unpaid bills',
    bills: {
      title: 'Bills',
      dueDate: 'Due date: {{day}}',
      empty: 'No bills yet',
      emptyHint:
        'They appear here as each cycle closes. Prepaid lines have no bills.',
      statuses: {
        unpaid: 'Unpaid',
        pending: 'Pending',
        paid: 'Paid',
        overdue: 'Overdue',
        credit: 'Credit',
        void: 'Void',
      },
    },
    bill: {
      title: 'Bill',
      period: 'Period',
      dueDate: 'Due date',
      number: 'Bill number',
      items: 'Items',
      topUpOn: 'Top-up on {{day}}',
      total: 'Total',
      iva: 'IVA included ({{percent}}%)',
      seePayment: 'View the receipt',
      about: {
        reversed:
          "This bill's payment bounced or was returned, so it is owed again.",
        credit: 'This is credit in your favour: there is nothing to pay.',
        void: 'We voided this bill: there is nothing to pay.',
      },
    },
    pdf: {
      download: 'Download PDF',
      saved: 'The bill is saved in Downloads.',
      unreadable: "We couldn't show it. Save it and open it in another app.",
    },
    topUp: {
      title: 'Top-up',
      action: 'Top up',
      thisLine: 'Top up this line',
      howMuch: 'How much do you want to add?',
      amount: 'Amount in pesos',
      range: 'Any amount from {{min}} to {{max}}.',
      balanceAfter: 'After the top-up',
      forPackage: 'Add {{amount}} or more to activate {{name}}.',
      faults: {
        invalid_input: 'Pick an amount or type one, like 1,500 or 1,500.50.',
        amount_out_of_range: 'A top-up must be between {{min}} and {{max}}.',
      },
    },
    payment: {
      title: 'Payment',
      method: 'Payment method',
      pay: 'Pay {{amount}}',
      charge: 'Charge {{amount}} to my bill',
      changed: 'The amount has changed from {{from}} to {{to}}.',
      methods: {
        card: 'Card',
        wallet: 'Wallet',
        next_bill: 'Charge to next bill',
      },
      about: {
        wallet:
          'The payment stays pending until your digital wallet confirms it.',
        next_bill: 'You get the balance now, and pay for it in your next bill.',
      },
      obstacles: {
        overdue:
          'Once your overdue bill is paid, you can put top-ups on your bill again.',
        limit: 'Up to {{limit}} of top-ups can wait for your next bill.',
      },
    },
    card: {
      number: 'Card number',
      any: 'Credit or debit',
      test: 'Test card: {{number}}',
      expiry: 'Expiry',
      expiryPattern: 'MM/YY',
      cvv: 'Security code',
      digits: '{{digits}} digits',
      holder: 'Name on the card',
      ending: '{{brand}} ending in {{last4}}',
      faults: {
        number: "That isn't a card's number. Check the digits.",
        expiry: 'Type month and year: MM/YY.',
        expired: 'This card has expired.',
        cvv: "Check the card's code.",
        holder: 'Type the name as it is on the card.',
      },
    },
    receipt: {
      title: 'Receipt',
      headings: {
        pending: 'Payment pending',
        succeeded: 'Payment succeeded',
        failed: 'Payment failed',
        reversed: 'Payment reversed',
        unknown: 'There is news of this payment',
      },
      pendingHint:
        "We're waiting for the payment to be confirmed. No need to pay again.",
      delivered: {
        bill: 'Your bill is paid.',
        topup: 'The balance is on your line.',
        next_bill:
          'The balance is on your line. You pay for it with your bill.',
        package: 'The package is active.',
      },
      for: 'For',
      reversedHint:
        "Your bank or wallet returned this payment, so it doesn't count towards the bill.",
      date: 'Date',
      reference: 'Reference',
      tryAgain: 'Try again',
      backToPackage: 'Back to the package',
    },
    history: {
      title: 'Payment history',
      empty: 'No payments yet',
      emptyHint: "You'll find the receipt of each one here.",
      statuses: {
        pending: 'Pending',
        succeeded: 'Succeeded',
        failed: 'Failed',
        reversed: 'Reversed',
        unknown: common.en.unknown.label,
      },
    },
    causes: {
      declined:
        'The payment was declined and nothing was charged. Try another way to pay.',
      insufficient_funds:
        "There aren't enough funds and nothing was charged. Try another way to pay.",
      timed_out:
        "The confirmation didn't arrive in time, so we cancelled the payment. You can try again.",
      undeliverable:
        "The line is no longer on your account, so we're returning the money.",
    },
    reasons: {
      ...common.en.reasons,
      amount_mismatch: 'The amount has changed. Check it and confirm again.',
      amount_out_of_range:
        'Go back and pick an amount from {{min}} to {{max}}.',
      invalid_card: "The card's details aren't valid. Check them.",
      already_paid: 'This bill is already paid. There is nothing more to do.',
      payment_in_progress:
        'This bill already has a pending payment. Wait for it to be confirmed.',
      next_bill_unavailable:
        "We can't put this on your next bill. Choose another way to pay.",
      package_unavailable: "That package isn't for this line. Choose another.",
      too_many_packages:
        'That line has too many unused packages. Use one, then buy again.',
      payments_unavailable:
        "We can't take cards or wallets for now. Write to us from Help.",
      not_owed: 'That bill is no longer owed. Check your bills.',
      nothing_owed: 'You have no bills to pay',
      not_saved:
        "We couldn't save it. Check free space and storage permission.",
    },
  },
});
