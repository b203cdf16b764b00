/**
 * Every word that the assistant knows, Spanish then English, without accents.
 * An underscore joins a phrase, which wins over its words.
 */

/** The things that it can be asked about. */
export const TOPICS = {
  data: `datos dato gigas giga gb gbs megas mega mb internet 4g 5g navegar navegacion
    saldo_de_datos saldo_de_gigas saldo_de_internet
    data gigs gig gigabytes gigabyte megabytes data_balance`,
  allowance: `minutos sms mensajes plan abono renueva renuevan renovacion ciclo mensajes_de_texto
    reinicia reinician
    minutes texts text_messages allowance renew renews renewal reset resets cycle`,
  usage: `consumo consumos consumi consumido consumidos consumiendo mi_uso usage consumption`,
  balance: `saldo credito cuanta_plata cuanta_guita cuanto_dinero
    balance credit airtime how_much_money`,
  bill: `factura facturas fatura boleta boletas deuda debo_algo lo_que_debo adeudo vencimiento
    facturacion estoy_al_dia cuanto_me_vino cuando_me_cobran cuanto_me_cobran
    bill bills billing billed invoice invoices owe due overdue debt`,
  topUp: `recarga recargas recargar recargo recargarle recargame cargar_el_celular cargar_el_celu
    top_up topup top_ups topping_up recharge refill reload`,
  package: `pack packs paquete paquetes bono bonos combo package packages bundle bundles add_on`,
  setup: `apn esim e_sim contestador buzon buzon_de_voz correo_de_voz configurar configuro
    configuracion voicemail voice_mail set_up setup configure`,
  fault: `reclamo reclamos reclamar queja problema problemas falla lento lenta corta corto
    caido soporte tecnico de_baja la_baja cancelar cobraron_de_mas cobraron_mal mal
    robaron perdi cambiar_de_plan cambiar_el_plan cambiar_mi_plan no_puedo_llamar no_puedo_hacer_llamadas
    no_puedo_navegar no_puedo_recibir no_me_llegan no_me_entran se_cae cortan cortaron lentisimo roto
    lost stolen change_my_plan change_plan cant_call cant_make_calls cant_receive dropping drops
    disconnecting stopped_working
    complaint problem issue fault slow down outage broken support cancel overcharged wrong`,
  agent: `agente operador operadora asesor asesora representante humano atencion_al_cliente
    agent operator representative human advisor real_person customer_service`,
} as const;

/** Words that tell apart the questions about one topic. */
export const CUES = {
  howMuch: `cuanto cuanta cuantos cuantas cto ctos how_much how_many`,
  when: `cuando hasta_cuando until_when cdo fecha que_dia when how_long date`,
  days: `dias tiempo days`,
  left: `queda quedan quedaron resta restan restante restantes sobra sobran disponible disponibles
    left remaining remain remains available`,
  used: `use usado usados gaste gastado gastados used spent`,
  lasts: `alcanza alcanzan alcanzar alcanzara alcanzaran dura duran durar durara duraran rinden
    acaba acaban acabar acabara acabaran termina terminan terminar terminaran agota agotan agotar
    quedo_sin quedar_sin quedare_sin quedarme_sin llego tiran aguantan
    last lasts use_up ends run_out runs_out running_out enough`,
  ranOut: `quede_sin acabaron terminaron agotaron acabo no_tengo_mas no_me_quedan estoy_sin
    ran_out out_of`,
  share: `compartir comparto compartirle comparte comparten share sharing`,
  give: `pasar paso pasarle pasarles mandar mando mandarle enviar envio enviarle regalar regalo
    regalarle transferir transfiero transferirle prestar presto prestarle dar darle doy pedir pido
    pedirle solicitar recibir recibo donar convidar
    send give gift transfer lend borrow request ask receive donate`,
  buy: `comprar compro contratar contrato activar activo agregar agrego sumar sumo conseguir consigo
    cargar cargo carga cargarle poner pongo ponerle meter meto meterle adquirir
    buy purchase activate add load put`,
  more: `mas extra adicional adicionales more additional`,
  money: `plata guita pesos money`,
  until: `hasta_cuando until_when`,
  must: `debo debiendo`,
  pay: `pagar pago paga pague pagada pagarla abonar fecha_limite_de_pago pay paid payment`,
  line: `linea numero celular celu cel telefono chip line number phone mobile sim`,
  not: `no sin not isnt doesnt dont cant cannot wont`,
  works: `anda andan funciona funcionan conecta senal conexion wifi tono servicio modem router
    work works working connect connection signal service`,
  internet: `internet`,
  talk: `hablar chatear comunicarme comunicame pasame atienda contactar talk speak chat contact`,
  person: `persona alguien person someone somebody`,
  /** Gives a topic's word another sense: "actualizar mis datos". */
  otherSense: `actualizar modificar un_credito saldo_de_mi_tarjeta saldo_de_la_tarjeta
    in_a update card_balance`,
  greeting: `hola holis buenas buen_dia buenos_dias buenas_tardes buenas_noches ayuda
    que_podes_hacer hello hi hey good_morning good_afternoon good_evening help what_can_you_do`,
  thanks: `gracias genial perfecto listo dale chau ok thanks thank_you thx great bye`,
} as const;

/** A noun comes next. An unknown one is something else's: "el saldo de la SUBE". */
export const BEFORE_NOUN = `de del en con sobre el la los las un una unos unas mi mis tu su este esta
  of on in about with the an my your this`;

/** Words that change nothing. Whoever follows "a mi" or "to my" is a person, and may be anyone. */
export const FILLERS = `a a_mi a_un a_una to_my ese esa that
  que cual cuales como donde quien porque por para pa al y o e si ya me te se le
  les lo nos yo vos es son era estan estoy hay tengo tiene tenes tener tenia llevo voy va van vas he
  ha quiero queria quisiera necesito puedo puede pueden podes podrias podria hago hacer hace ver veo
  saber se consultar consulta consulto revisar chequear decime decis decir decirme dime mostrame
  mostrar dame fijate favor porfa porfavor xfa che bueno hoy ahora aun todavia hasta desde mes
  semana fin proximo proxima ultimo ultima actual pasado pendiente pendientes impaga impagas vencida
  vencidas vence vencen vino viene sale salen cuesta cuestan precio total monto importe algo
  alguna algun algunos todo todos mucho muchos muchas poco pocos muy otro otra movil moviles fijo
  fija fibra casa cuenta libres gratis app descargar descargo bajar pdf tarjeta tarjeta_de_credito
  debito ritmo asi bien detalle estado que_paso tal amigo amiga mama papa hijo hija hermano hermana
  novio novia esposo esposa vieja viejo familiar contacto abrir llamadas prepago re super
  mandame enviame figura aparece ayer enero febrero marzo abril mayo junio julio agosto septiembre
  octubre noviembre diciembre incluye incluyen incluidos trae traen tienen ofrecen venden barato
  baratos barata economico mejor urgente rapido pronto recien siempre nunca nada solo tambien pero
  entonces igual exactamente aproximadamente antes despues dos tres horas anoche manana gustaria
  conocer averiguar informar indicar controlar mirar miro fijarme entiendo sabes posible limite
  i im ive id me you we it its is are am was be been do does did have has got get can could will
  would should want need like know see check show tell view what whats which how hows where why to
  for from at by and or so far there any some still yet now today until till before end month week
  next latest current last_month last_week please pls going gonna much many very really too amount
  outstanding unpaid cost download card credit_card debit account home landline fibre fiber
  broadband another other friend mom mum dad son daughter brother sister wife husband family rate
  pace make report open calls prepaid free january february march april may june july august
  september october november december anything something over under limit include includes included
  offer sell cheap cheapest best soon already just also but keeps always never again exactly roughly
  right currently two three hours yesterday tomorrow predict estimate find look wondering possible`;
