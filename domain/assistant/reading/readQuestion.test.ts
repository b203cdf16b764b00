import { fold } from '../../text';
import { readQuestion } from './readQuestion';

// Written and labelled by a model.
const PHRASINGS = {
  usage: [
    'Mis consumos',
    '¿Cuántos gigas me quedan?',
    'kuantos jigas me kedan',
    '¿cuántos datos tengo?',
    'hola, quería saber cuántos megas me quedan por favor',
    '¿Cuánto internet me queda?',
    'cuánto gasté este mes',
    '¿Cuántos minutos usé?',
    '¿me quedan SMS?',
    '¿cuándo se renueva mi plan?',
    'q plan tengo',
    'cuántos GB me quedan del pack',
    '¿cuántos gigas incluye mi plan?',
    '¿cuántos mensajes de texto me quedan?',
    'saldo de datos',
    'check data balance',
    'My usage',
    'How much data do I have left?',
    'how many minutes have I used',
    'when does my plan renew',
  ],
  forecast: [
    '¿Cuándo me quedo sin datos?',
    '¿Hasta cuándo me alcanzan los datos?',
    'asta cuando me alcansan los gigas',
    '¿Cuándo se me acaban los gigas?',
    '¿Cuánto me van a durar los megas?',
    '¿llego a fin de mes con los datos?',
    'para cuántos días de internet tengo',
    '¿me voy a quedar sin gigas?',
    '¿hasta cuándo tengo datos?',
    '¿se me van a acabar los datos pronto?',
    'when will I use up my data',
    'When will my data run out?',
    'How long will my data last?',
    'do I have enough data for this month',
  ],
  balance: [
    'Mi saldo',
    '¿Cuánto saldo tengo?',
    'cuánto crédito me queda',
    '¿cuánta plata tengo en la línea?',
    'consultar saldo',
    '¿cuánto dinero tengo?',
    'My balance',
    'What’s my balance?',
    'how much credit do I have',
  ],
  bill: [
    'Mi factura',
    '¿Cuánto debo?',
    '¿Cuándo vence la factura?',
    'cuánto tengo que pagar este mes',
    '¿de cuánto vino la boleta de internet?',
    'quiero pagar con tarjeta de crédito',
    '¿tengo alguna deuda?',
    'necesito la factura de enero',
    '¿cuánto me vino?',
    '¿estoy al día?',
    '¿ya está paga la factura?',
    'do I owe anything',
    'My bill',
    'When is my bill due?',
    'how much do I owe',
    'show me my last bill',
  ],
  share: [
    '¿Cómo comparto GB?',
    '¿Cómo le paso gigas a mi mamá?',
    'quiero regalar 2GB',
    'pedirle datos a un amigo',
    'quiero mandarle gigas a Tomás',
    'How do I share GB?',
    'can I send data to a friend',
  ],
  topUp: [
    '¿Cómo cargo saldo?',
    'quiero hacer una recarga',
    'cómo le pongo crédito al celu',
    'me quedé sin saldo',
    'cargar 500 pesos',
    'How do I top-up?',
    'add credit',
  ],
  packages: [
    'quiero comprar un pack',
    '¿Qué paquetes hay?',
    'necesito más gigas',
    'me quedé sin datos',
    '¿cómo compro datos?',
    '¿hay algún pack barato?',
    'no tengo más megas',
    'How do I buy a package?',
    'I need more data',
  ],
  phoneSetup: ['¿Cuál es el APN?', 'activar el buzón de voz', 'set up my eSIM'],
  newCase: [
    'no me anda internet',
    'no tengo señal',
    'quiero dar de baja la línea',
    'me cobraron de más en la factura',
    'me robaron el celular',
    'no me llegan los mensajes',
    'my wifi keeps dropping',
    'my internet is slow',
    "my phone doesn't work",
  ],
  agent: [
    'quiero hablar con una persona',
    'pasame con un operador',
    'Talk to an agent',
  ],
  greeting: ['holaaa', 'Buen día', 'hello'],
  thanks: ['muchas gracias', 'Thank you!'],
  unknown: [
    '¿Quién ganó el mundial?',
    '¿va a llover mañana?',
    '¿Cuánto es 2 + 2?',
    '¿cuánto está el dólar?',
    '¿cuánto dura un partido?',
    '¿cuántos días quedan para Navidad?',
    '¿cuántos minutos tiene una hora?',
    '¿Cuándo vence la factura de luz?',
    '¿cuánto saldo tengo en la SUBE?',
    'saldo de mi tarjeta Visa',
    'receta de facturas',
    'quiero cambiar mis datos personales',
    'dame datos curiosos',
    'quiero actualizar mis datos',
    'quiero un crédito',
    '¿qué es La Plata?',
    'hola, ¿me contás un chiste?',
    '¿qué debo hacer?',
    'quiero pasarle saldo a mi hijo',
    'cómo comparto internet',
    'Who is Bill Gates?',
    "What's my bank balance?",
    'where is my Amazon package',
    'how long does the battery last',
    'what is the capital of France',
    '<script>alert(1)</script>',
    'constructor',
    '👍',
  ],
};

/** The topics that each heading above covers, where it is more than its own. */
const TOPICS = {
  usage: ['usage', 'remaining', 'plan'],
  bill: ['bill', 'billCopy', 'howToPay', 'nextBill'],
  share: ['share', 'requestGb'],
  packages: ['packages', 'outOfData'],
  newCase: ['complaint', 'fault', 'noInternet', 'lostPhone'],
};

const TODAY = '2027-01-13';

describe.each(Object.entries(PHRASINGS))('%s', (heading, phrasings) => {
  test.each(phrasings)('%s', phrasing => {
    const bare = fold(phrasing).replace(/[¿?,!]/g, '');
    for (const text of [
      phrasing,
      bare,
      phrasing.toUpperCase().normalize('NFD'),
    ]) {
      expect(TOPICS[heading] ?? [heading]).toContain(
        readQuestion(text, TODAY).topic,
      );
    }
  });
});

test.each([
  ['cuántos datos usé ayer', { from: '2027-01-12', to: '2027-01-12' }],
  ['cuánto usé hace 3 días', { from: '2027-01-10', to: '2027-01-10' }],
  ['consumo de los últimos 3 días', { from: '2027-01-11', to: TODAY }],
  ['cuánto consumí en diciembre', { from: '2026-12-01', to: '2026-12-31' }],
  ['cuánto voy a usar mañana', 'future'],
  ['cuántos datos me quedan', null],
])('"%s" is about %j', (text, period) => {
  expect(readQuestion(text, TODAY).period).toEqual(period);
});

test('a follow-up keeps the topic and changes the period or the product', () => {
  const first = readQuestion('cuántos datos usé ayer', TODAY);
  expect(readQuestion('¿y en la fibra?', TODAY, first)).toMatchObject({
    topic: 'usage',
    period: first.period,
    product: { types: ['fibre'] },
  });
});
