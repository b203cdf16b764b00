const lists = (names: Record<string, string>): Record<string, string[]> =>
  Object.fromEntries(
    Object.entries(names).map(([ours, theirs]) => [ours, theirs.split(', ')]),
  );

/**
 * By column. A name under two columns of one file goes to the first. Units,
 * "de" and a leading "número de" or "fecha de" need no entry.
 */
export const SPANISH_COLUMNS = lists({
  dni: 'documento, CUIT, CUIL, DNI CUIT, CUIT DNI, DNI CUIL, CUIT CUIL, CUIL CUIT, DNI titular',
  previous_dni: 'DNI anterior, CUIT anterior, documento anterior',
  name: 'nombre, titular, nombre titular, nombre completo, nombre y apellido, apellido y nombre, razón social, nombre o razón social',
  type: 'tipo, tipo de línea, tipo de servicio, tipo de producto, modalidad',
  mobile: 'celular, móvil, celular de contacto',
  number: 'número, línea, teléfono, servicio, celular, móvil',
  plan: 'nombre del plan',
  price: 'precio, precio del plan, abono, importe',
  data_mb: 'datos, consumo de datos, megas, gigas, MB, GB',
  minutes: 'minutos',
  sms: 'mensajes',
  cycle_start: 'inicio de ciclo, ciclo',
  email: 'correo, correo electrónico, mail',
  balance: 'saldo, saldo inicial',
  status: 'estado',
  date: 'fecha, día, fecha y hora',
  id: 'factura, comprobante, operación, referencia',
  period_start: 'desde, período desde, inicio de período',
  period_end: 'hasta, período hasta, fin de período',
  amount: 'importe, monto, total, importe total',
  due_date: 'vencimiento, vence, vto',
  expires: 'vencimiento, vence, vto',
  note: 'nota, concepto, detalle',
});

/** By value. A bill that is "cancelada" may be paid or void, so it is neither. */
export const SPANISH_VALUES = lists({
  mobile_postpaid:
    'pospago, postpago, pospaga, móvil pospago, móvil postpago, celular pospago',
  mobile_prepaid: 'prepago, prepaga, móvil prepago, celular prepago',
  landline: 'fijo, fija, línea fija, teléfono fijo, telefonía fija',
  fibre: 'fibra, fibra óptica, FTTH',
  broadband: 'banda ancha, ADSL',
  active: 'activo, activa',
  suspended: 'suspendido, suspendida',
  cancelled: 'cancelado, cancelada, baja, de baja, dado de baja, dada de baja',
  paid: 'pagada, pagado, paga, pago, cobrada, cobrado',
  unpaid: 'impaga, impago, pendiente',
  overdue: 'vencida, vencido',
  reversed: 'revertida, revertido, reversada, reversado, contracargo',
  void: 'anulada, anulado',
  unlimited:
    'ilimitado, ilimitada, ilimitados, ilimitadas, libre, libres, sin límite',
});
