/**
 * Every word that the assistant knows, Spanish then English, without accents.
 * An underscore joins a phrase, which wins over its words. A star is any ending.
 */

/** What a question can be about. */
export const THINGS = {
  data: `datos dato gigas giga giguitas gb gbs megas mega mb internet 3g 4g 5g navegar navegacion
    saldo_de_datos saldo_de_gigas saldo_de_internet datos_moviles sin_datos sin_gigas sin_megas
    data gigs gig gigabytes gigabyte megabytes data_balance`,
  internet: `internet`,
  minutes: `minutos minuto min mins llamadas minutes calls`,
  sms: `sms mensajes mensajitos mensajes_de_texto texts text_messages messages`,
  plan: `plan abono allowance subscription`,
  renewal: `renueva renuevan renovacion renuev* renov* reinicia reinician resetea* ciclo fecha_de_corte
    me_cargan me_recargan se_cargan se_recargan se_me_cargan se_me_recargan vuelvo_a_tener
    gigas_nuevos datos_nuevos nuevos_gigas nuevos_datos mes_nuevo nuevo_mes nuevo_periodo
    renew renews renewal reset resets refresh cycle`,
  usage: `consumo consumos consumi consumido mi_uso el_uso usage consumption`,
  balance: `saldo saldito credito creditos cuanta_carga queda_carga tengo_carga de_carga sin_saldo sin_credito
    balance credit airtime`,
  money: `plata platita guita pesos peso mangos mango lucas luca dinero sopes money cash`,
  bill: `factura facturas facturita boleta boletas facturacion resumen la_cuenta estado_de_cuenta
    estado_de_mi_cuenta bill bills billing invoice invoices statement`,
  debt: `deuda deudas deudor adeud* debiendo les_debo te_debo debo_algo debo_plata debo_mucho
    lo_que_debo cuanto_debo estoy_al_dia esta_al_dia estamos_al_dia ponerme_al_dia todo_al_dia
    atrasad* atrase moroso morosa mora impag* sin_pagar a_pagar por_pagar en_rojo
    owe owed owing overdue debt debts unpaid outstanding arrears up_to_date amount_due balance_due`,
  topUp: `recarga recargas recargar recargo recarg* carga_virtual
    top_up topup top_ups topping_up recharge refill reload`,
  package: `pack packs paquete paquetes paquetito bono bonos combo combos
    package packages bundle bundles add_on add_ons`,
  trial: `prueba trial gb_gratis gigas_gratis datos_gratis meses_gratis probar_gratis free_data free_gb`,
  setup: `apn esim e_sim chip_virtual sim_virtual contestador buzon buzon_de_voz correo_de_voz
    casilla_de_voz casilla_de_mensajes mensajes_de_voz configurar configuracion configur*
    activo_los_datos activar_los_datos activan_los_datos
    voicemail voice_mail set_up setup`,
  store: `sucursal sucursales local locales oficina oficinas tienda tiendas centro_de_atencion
    centros_de_atencion en_persona personalmente presencial donde_quedan donde_atienden
    store stores shop shops branch office service_centre service_center in_person`,
  coverage: `cobertura hay_senal hay_4g hay_5g llega_el_4g llega_4g llega_el_5g llega_la_senal
    tienen_senal tienen_4g voy_a_tener_senal agarra_senal_en agarra_4g hay_buena_senal
    coverage is_there_signal is_there_4g`,
  device: `celulares celus telefonos equipos smartphone smartphones celular_nuevo celu_nuevo
    telefono_nuevo equipo_nuevo nuevo_celular nuevo_celu nuevo_telefono comprar_un_celular
    comprar_un_celu comprar_un_telefono comprarme_un_celu comprarme_un_celular cambiar_el_celular
    cambiar_el_celu cambiar_de_celular cambiar_de_celu cambiar_el_equipo cambiar_el_telefono
    renovar_el_celu renovar_el_celular renovar_el_equipo phones devices new_phone buy_a_phone`,
  benefit: `beneficio beneficios descuento descuentos promo promos promocion promociones cupon cupones
    oferta ofertas canje* benefit benefits discount discounts perks coupon coupons deals offers rewards`,
  password: `contrasena clave password`,
  ownCase: `mi_reclamo mis_reclamos mi_caso mis_casos mi_ticket mi_tramite estado_del_reclamo
    estado_del_caso reclamo_que caso_que hice_un_reclamo abri_un_reclamo abri_un_caso seguimiento
    numero_de_reclamo va_el_reclamo con_el_reclamo del_reclamo quedo_el_reclamo
    my_case my_cases my_ticket my_complaint my_claim my_support_case`,
  agent: `agente agentes operador operadora operadores asesor asesora representante humano humana
    supervisor encargado empleado atencion_al_cliente servicio_al_cliente persona_real
    persona_de_verdad alguien_de_verdad alguien_real carne_y_hueso bot robot maquina call_center
    llamarlos llamenme me_llamen
    agent operator representative rep human advisor real_person customer_service`,
} as const;

/** What is asked or said of a thing. */
export const CUES = {
  howMuch: `cuanto cuanta cuantos cuantas monto importe total how_much how_many amount`,
  when: `cuando hasta_cuando fecha que_dia until_when when how_long date`,
  until: `hasta_cuando hasta_que_dia hasta_que_fecha para_cuanto para_cuantos until_when`,
  days: `dias tiempo days`,
  how: `como donde se_puede puedo aceptan medios formas metodos how where can_i methods ways`,
  why: `porque por_que como_puede_ser why how_come`,
  have: `tengo tiene tenemos tienen hay es_mi have has got whats_my what_is_my`,
  show: `ver veo saber consultar consulta consulto revisar chequear chequea* decime decis decirme dime
    mostrame mostrar mostras fijate fijas fijarme fijo averiguar mirar miro tirame pasame mandame
    enviame dame detalle como_vengo como_ando como_estoy como_voy como_venimos como_viene como_van
    see check show tell view know how_am_i_doing send_me give_me`,
  left: `queda quedan quedaron quedo quedaba quedaban quedando resta restan restante restantes sobra
    sobran sobraron sobro disponible disponibles left remaining remain remains available`,
  used: `use uso usado usados usando usamos gaste gasto gastado gastados gastando gastamos consum*
    comi fume patine queme morfe lleve hable hablado hablados navegue me_pase excedi*
    used using spent spend went_over gone_over go_over`,
  spent: `gaste gasto gastado gastando gastamos spent spend`,
  lasts: `alcanza alcanzan alcanz* dura duran durar durara duraran duren rinden rinde rendir acaba acaban
    acabar acabara acabaran acaben acabe termina terminan terminar terminaran terminen agota agotan
    agotar agoten quedo_sin quedar_sin quedare_sin quedarme_sin quedo_corto quedar_corto quedo_corta
    quedar_corta llego_a llego_con llego_al llego_bien llego_hasta llegar_a llegar_con llegare
    tiran tira tiro tirar aguanta aguantan aguanto aguantar bancan banca zafo zafar me_dan me_da
    ritmo estim* predic* pronostic* proyecc*
    lasts use_up run_out runs_out enough make_it pace forecast`,
  last: `last`,
  ranOut: `quede_sin quedo_sin_nada se_quedo_sin quedamos_sin acabaron terminaron agotaron acabo termino
    agoto no_tengo no_tiene no_me_quedan no_me_queda estoy_sin ando_sin sigo_sin me_dejaron_sin
    seco seca en_cero ni_un acabando terminando agotando quedando_sin por_quedarme_sin corto_de
    corta_de gaste_todos gaste_todo consumi_todos consumi_todo comi_todos fume_todos use_todos
    patine_todos sin_datos sin_gigas sin_megas sin_saldo sin_credito
    ran_out out_of running_low running_out low_on used_up used_all have_no dont_have dont_i_have`,
  vanished: `desaparec* esfum* volaron evapor* se_fueron se_me_fueron se_fue se_me_fue se_me_van
    se_me_va fueron_a_parar comieron comio comen chuparon chupo sacaron descontaron me_faltan_gigas
    me_faltan_datos me_falta_saldo me_falta_credito que_paso_con tan_rapido muy_rapido re_rapido
    en_que_gaste en_que_se_gasto en_que_se_gastaron donde_estan movimientos tengo_menos tenia
    vanished disappeared missing where_did happened_to so_fast so_quickly movements gone`,
  expires: `vence vencen vencimiento vencimientos vencer caduc* expir* vigencia validez acumul*
    se_pierden pierdo fecha_limite due deadline roll_over rollover carry_over valid`,
  pending: `pendiente pendientes vencida vencidas vencido vencio pending`,
  pay: `pagar pago paga pagada pagado pagadas pagas pagarla pagarlo pagarles abonar abonarla garpar garpo
    gatillar pay paying payment is_paid bill_paid`,
  paid: `pague pagamos abone garpe pagos mi_pago el_pago ultimo_pago un_pago llevo_pagado he_pagado
    comprobante comprobantes el_recibo
    paid payments my_payment last_payment did_i_pay receipt receipts`,
  payWith: `tarjeta tarjeta_de_credito debito efectivo billetera mercado_pago mercadopago pago_facil
    rapipago homebanking transferencia_bancaria qr card credit_card debit_card debit wallet`,
  billed: `vino vinieron cobraron cobran cobrando facturaron me_llego billed charged`,
  willBill: `van_a_cobrar va_a_cobrar va_a_venir van_a_facturar va_a_llegar voy_a_pagar va_a_salir
    voy_a_tener_que_pagar voy_a_garpar va_a_costar van_a_debitar van_a_sacudir van_a_fajar cobraran
    vendra pagare llegara me_viene cierra cierre
    be_charged be_billed will_i_pay will_i_owe will_you_charge going_to_charge going_to_pay bill_be`,
  next: `proxima proximo siguiente que_viene next upcoming`,
  price: `sale salen cuesta cuestan vale valen precio precios valor costo tarifa por_mes mensual
    mensualmente cost costs price per_month monthly a_month`,
  includes: `incluye incluyen incluidos incluidas trae traen contratado contratados contrate velocidad
    ilimitad* de_cuantos include includes included speed unlimited`,
  share: `compartir comparto compart* share sharing`,
  give: `pasar paso pasarle pasarles pasan mandar mando mandarle mandan enviar envio enviarle envian regalar
    regalo regalarle transferir transfiero transferirle transferencia prestar presto prestarle dar darle
    doy donar convidar convidarle tirarle ceder cederle pasale mandale enviale regalale le_tiro
    send sending give gift transfer lend donate`,
  gave: `mande pase envie regale transferi preste comparti di enviados compartidos regalados envios
    transferencias sent gave gifted shared transferred transfers`,
  given: `mandaron pasaron enviaron regalaron prestaron compartieron transfirieron dieron recibi recibidos
    me_mando me_paso me_envio me_regalo me_presto me_compartio de_regalo received sent_me gave_me`,
  ask: `pedir pido pedirle pedirles solicitar solicito solicitarle mangue* mangar mangarle recibir
    me_pasen me_manden me_presten me_regalen me_compartan que_me_pase me_preste me_regale me_puede_pasar
    me_pueden_pasar me_puede_mandar me_puede_prestar me_presta me_pasa
    request ask borrow receive`,
  mistake: `equivocado equivoque equivoc* error errone* incorrect* sin_querer mal confundi* pifi* otro_numero
    que_no_era wrong mistake accident accidentally`,
  undo: `deshacer deshago deshac* anular anulo revertir revierto arrepenti recuper* devuelv* devolver
    cancelar cancelo volver_atras marcha_atras undo reverse cancel take_back back`,
  buy: `comprar compro comprarme comprarle contratar contrato activar activo activame agregar agrego
    agregame sumar sumo sumame conseguir consigo adquirir sacar saco venden vendeme
    buy purchase activate add get sell`,
  load: `cargar cargo carga cargarle cargame cargarme cargale poner pongo ponerle meter meto meterle
    load put`,
  loaded: `cargue recargue compre puse ultima_recarga ultima_carga mis_recargas hice_una_recarga
    hice_una_carga topped_up bought last_top_up`,
  arrives: `llego llega llegan llegaron acredit* impact* figura figuran aparece aparecen entro registr*
    arrive arrived show_up go_through went_through`,
  more: `mas extra extras adicional adicionales more additional`,
  need: `necesito quiero preciso hace_falta hacen_falta need want`,
  download: `descargar descargo descargarla bajar bajo bajarme imprimir imprimo pdf copia duplicado
    download print copy`,
  not: `no ni sin nunca tampoco no_tengo no_tiene estoy_sin sigo_sin ando_sin quede_sin quedamos_sin
    me_dejaron_sin not isnt arent doesnt dont didnt hasnt cant cannot wont never have_no dont_have
    dont_i_have`,
  works: `anda andan andar andando funciona funcionan funcionar funcionando funca funcan camina conecta
    conectar conectarme agarra engancha navega navegar abre prende me_carga llamar hacer_llamadas
    recibir_llamadas mandar_mensajes enviar_mensajes mandar_sms me_entran me_salen entran
    work works working connect call make_calls`,
  network: `senal conexion wifi wi_fi tono servicio modem router red connection signal service network tone`,
  fault: `problema problemas falla fallas fallando lento lenta lentos lentisim* lenteja tortuga se_corta
    se_me_corta se_cortan se_me_cortan se_corto se_me_corto cortes microcortes entrecort* intermitente
    caido caida se_cae se_cayo se_me_cayo se_me_cae roto rota rompio ruido muerto muerta murio luz_roja
    titila* parpade* soporte tecnico anda_mal andan_mal funciona_mal escucha_mal anda_muy_mal anda_re_mal
    mala_senal poca_senal para_atras el_orto el_culo pesim* horrible desastre dejo_de dejaron_de
    inconveniente* averia se_tilda se_cuelga se_traba un_corte
    problem issue fault slow down outage broken support dropping drops disconnecting cutting_out
    stopped_working technician`,
  complaint: `reclamo reclamos reclamar queja quejarme un_caso de_baja la_baja darme_de_baja cancelar
    cobraron_de_mas cobran_de_mas cobrando_de_mas cobraron_mal facturaron_mal dos_veces doble
    no_reconozco desconozco no_contrate no_pedi indebid* estafa* reintegro reembolso
    complaint complain a_case a_ticket cancel overcharged twice refund dispute`,
  lost: `robaron robo afanaron chorearon chorearon manotearon hurtaron perdi perdio extravi* lost stolen stole`,
  suspended: `suspendida suspendido suspendieron suspen* cortaron cortada cortado bloquearon bloqueada
    bloqueado inhabilit* deshabilit* rehabilit* reconect* reconexion reactiv* restablec* habilitan
    vuelve_el_servicio vuelve_la_linea devuelven_el_servicio devuelven_la_linea esta_activa sigue_activa
    estado_de_mi_linea estado_de_la_linea cut_off blocked barred restored reconnect* disconnected active`,
  change: `cambiar cambio cambiarme cambiarlo pasarme_a pasarme_al me_paso_a modificar modifico actualizar
    actualizo subir mejorar bajar_el_plan bajar_el_abono bajar_de_plan otro_plan un_plan planes
    change switch upgrade downgrade update plans`,
} as const;

/** Words that name one of the customer's products. */
export const PRODUCTS = {
  mobile: `celular celu cel movil chip mobile cell cellphone sim`,
  prepaid: `prepago prepaga prepaid`,
  postpaid: `pospago pospaga postpago postpaid`,
  fibre: `fibra fibra_optica fibre fiber`,
  broadband: `banda_ancha adsl broadband`,
  wifi: `wifi wi_fi modem router`,
  landline: `fijo fija tono landline`,
  home: `casa hogar depto departamento home house`,
  phone: `telefono phone`,
  line: `linea numero line number`,
  other: `otra_linea otro_celular otro_celu otro_telefono otro_chip mi_otro_numero la_otra segunda_linea
    other_line other_phone other_number other_one second_line`,
  relative: `hijo hija hijos nene nena pibe piba chico chica mama papa madre padre vieja viejo hermano
    hermana hermanito hermanita abuelo abuela abu nono nona nieto nieta tio tia primo prima sobrino
    sobrina novio novia marido mujer esposo esposa senora jermu pareja amigo amiga amigos familiar
    companero companera suegra suegro
    sons daughter daughters kid kids mom moms mum mums mother dad dads father brother sister wife wifes
    husband husbands grandma grandpa friend friends partner my_son`,
} as const;

export const TALK = {
  talk: `hablar hablo chatear charlar comunic* pasame pasarme pasas deriv* atienda atiende atiendan
    contactar contacto quiero necesito hay talk speak chat contact get_me want need`,
  person: `persona alguien gente ustedes person someone somebody people`,
  greeting: `hola holis holi buenas buen_dia buenos_dias buenas_tardes buenas_noches que_tal que_onda
    como_estas como_andas como_va todo_bien ayuda ayudame ayudas ayudar ayudarme que_podes_hacer
    que_sabes_hacer quien_sos una_consulta una_pregunta una_duda menu opciones
    hello hi hey good_morning good_afternoon good_evening help what_can_you_do how_are_you`,
  thanks: `gracias agradezco genial perfecto joya barbaro buenisimo excelente espectacular listo de_diez
    genio genia capo crack entendido chau adios nos_vemos hasta_luego saludos eso_es_todo nada_mas
    thanks thank_you thx great perfect awesome cheers bye goodbye got_it thats_all`,
  yes: `si sip sep sisi dale ok oka okey okay oki bueno claro obvio de_una por_favor por_supuesto
    de_acuerdo esta_bien me_parece_bien mas_vale metele hacelo pasame
    yes yeah yep yup sure please go_ahead of_course do_it`,
  no: `no nop nah deja dejalo despues nope later`,
} as const;

/** What the assistant has no figures for, though the question may use our words. */
export const BEYOND = {
  foreign: `luz gas agua expensas alquiler abl patente monotributo afip arca anses edenor edesur metrogas
    aysa la_sube mi_sube tarjeta_sube banco bancaria visa mastercard uala cuenta_dni mercado_pago
    mercadopago mercado_libre de_mi_tarjeta de_la_tarjeta en_la_tarjeta en_mi_tarjeta un_credito prestamo
    hipotecario dolar dolares sueldo netflix spotify youtube instagram tiktok facebook whatsapp amazon
    correo bateria memoria almacenamiento espacio nafta auto partido pelicula receta medialunas clima
    curiosos la_plata que_app que_apps que_aplicacion que_aplicaciones
    electricity electric power water rent bank card_balance loan battery storage weather which_app
    which_apps gates`,
  forAgents: `roaming exterior extranjero internacional* viaj* portabilidad portar titular titularidad
    datos_personales mis_datos_de_contacto domicilio direccion mudo mudanza mudarme mail email cuotas
    plan_de_pago plan_de_pagos financi* prorroga refinanci* debito_automatico aument* intereses puk pin
    imei hotspot instalar instalacion factura_a que_pasa_si_no
    abroad travel* personal_data address instalments installments autopay direct_debit tethering`,
} as const;

/** The words that `periodOf` reads. */
export const TIME = `hoy ayer anteayer antier anoche anteanoche manana tarde noche madrugada hora horas rato
  dia semana semanas finde mes meses ano quincena trimestre semestre pasado pasada pasados anterior
  anteriores antepasado ultimo ultima ultimos ultimas hace desde vacaciones verano invierno navidad
  fiestas feriado promedio diario periodo lunes martes miercoles jueves viernes sabado domingo enero
  febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre
  dos tres cuatro cinco seis siete ocho nueve diez quince veinte treinta
  today yesterday tomorrow tonight morning afternoon evening night hour hours day week weeks weekend
  month months year past previous latest ago since holidays vacation summer winter christmas average
  daily monday tuesday wednesday thursday friday saturday sunday january february march april may june
  july august september october november december two three four five six seven eight nine ten
  fifteen twenty thirty`;

/** Words that change nothing. Some are here so that they are not taken for a slip: "salgo" is not "saldo". */
export const FILLERS = `a al de del en con sobre el la los las lo le les un una uno unos unas mi mis tu tus su sus
  este esta esto estos estas ese esa eso esos esas mio mia nuestro nuestra que cual cuales quien por para
  y o e u ya me te se nos yo vos ella es son era fue fueron sera ser soy sos estan estoy estaba estar
  tenes tener tenga tendria llevo lleva llevamos voy va van vas vamos he ha han queria quisiera quiere
  puede pueden podes podrias podria podrian hago hacer hacen hice hizo decir dice dicen favor che ahora
  aun todavia hasta entre fin actual actualmente momento viene vengo algo alguna algun alguno algunos
  todo todos toda todas mucho muchos mucha muchas poco pocos poca poquito par muy tan tanto tantos otro
  otra otros moviles lineas cuenta libres gratis app aplicacion asi bien estado tal abrir re super
  barato baratos barata caro cara carisima carisimo alta economico mejor urgente rapido pronto recien
  siempre nada solo tambien pero entonces igual exactamente aproximadamente mas_o_menos antes gustaria
  conocer informar indicar controlar entiendo sabes sabe posible limite aca ahi aqui cerca cercana
  cercano zona barrio nuevo nueva vez veces falta faltan sigue siguen sigo creo parece onda tipo loco
  boludo boluda flaco maestro master amigazo bro mira disculpa disculpame perdon perdona mierda carajo
  porqueria puta puto bendita bendito maldita maldito corno joraca posta nomas osea digo pregunta duda
  laburo trabajo usar gastar seguir cada mismo misma verdad historial info informacion termina_en
  terminada_en terminado_en al_dia_de_hoy hasta_hoy hoy_en_dia fin_de_mes a_favor
  salgo salto saludo salido caldo dados metas mesas plaza playa plano planta plato fractura minuta
  i im ive id ill you your we our it its is are am was were be been do does did had can could will would
  should like what whats which who hows there to for from at by and or so far any some still yet now
  until till before end current going gonna much many very really too of on in about with the an my this
  that these those them account another other family rate make report open free anything something over
  under limit offer cheap cheapest best soon already just also but keeps keep always again exactly
  roughly right currently find look wondering possible nearest near closest here high expensive all up
  if go went ending_in ends_in ends one someone history end_of_the_month`;

/** Chat spellings that neither sound like their word nor are one slip from it. */
export const SHORTHAND: Record<string, string> = {
  que: 'q k ke',
  porque: 'xq pq xk porq xque',
  por: 'x',
  de: 'd',
  me: 'm',
  te: 't',
  para: 'pa',
  cuanto: 'cto cnto qto cuant',
  cuantos: 'ctos cntos qtos',
  cuando: 'cdo cndo qndo',
  tengo: 'tngo tgo',
  quiero: 'qro kro',
  estoy: 'toy stoy',
  esta: 'ta',
  donde: 'dnd dnde',
  tambien: 'tb tmb',
  'por favor': 'porfa porfavor porfis porfi xfa xfavor plis pls plz',
  gracias: 'grax grs grcs',
  factura: 'fact fac factu fra',
  vencimiento: 'vto venc',
  mensajes: 'msj msjs',
  numero: 'nro num',
  telefono: 'tel tele telef',
  internet: 'inet inter net',
  whatsapp: 'wsp wpp wasap guasap',
  'mercado pago': 'mp',
  septiembre: 'setiembre',
  'a donde': 'adonde',
};
