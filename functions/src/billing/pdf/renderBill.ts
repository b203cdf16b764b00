import { buffer } from 'node:stream/consumers';
import type PdfKit from 'pdfkit';
import type { User } from '@domain/account/collections';
import { ivaIncludedCents, type Bill } from '@domain/billing/bill';
import { billingPolicy } from '@domain/billing/policy';
import { formatPhone } from '@domain/identity/phone';
import type { ProductType } from '@domain/line/product';
import { dayOf, startOfDayMs, wallClock, type Day } from '@domain/time';
import { CENTS_PER_PESO } from '@domain/units';
import { brand } from '../../../../src/config/brand';
import { FONTS, linesByScript } from './fonts';

type Pdf = typeof PdfKit;

const MARGIN = 56;
const FACT_WIDTH = 380;
const INK = { text: '#333333', quiet: '#666666', line: '#e1e5e9' };

const PRODUCT_NAMES: Record<ProductType, string> = {
  mobile_postpaid: 'Móvil con abono',
  mobile_prepaid: 'Móvil prepago',
  fibre: 'Fibra',
  broadband: 'Banda ancha',
  landline: 'Línea fija',
};

const STATUS_NAMES: Record<Bill['status'], string> = {
  unpaid: 'Impaga',
  pending: 'Pago pendiente de confirmación',
  paid: 'Pagada',
  credit: 'Saldo a favor',
  void: 'Anulada',
};

const money = (cents: number) =>
  (cents / CENTS_PER_PESO).toLocaleString('es-AR', {
    style: 'currency',
    currency: 'ARS',
  });

const date = (day: Day) => wallClock(startOfDayMs(day)).format('DD/MM/YYYY');

const regular = (pdf: Pdf, size = 10, color = INK.text) =>
  pdf.font(require.resolve(FONTS.regular), size).fillColor(color);

const bold = (pdf: Pdf, size: number, color = INK.text) =>
  pdf.font(require.resolve(FONTS.bold), size).fillColor(color);

/** A label, and a value at the right margin that wraps within `valueWidth`. */
function row(pdf: Pdf, label: string, value: string, valueWidth = 170) {
  const labelBox = { width: pdf.page.width - 2 * MARGIN - valueWidth };
  // With no `features`, each word is laid out alone, which reverses a Hebrew or Arabic name.
  const valueBox = { width: valueWidth, align: 'right' as const, features: [] };
  const height = Math.max(
    pdf.heightOfString(label, labelBox),
    pdf.heightOfString(value, valueBox),
  );
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
  const top = pdf.y;
  pdf.text(label, MARGIN, top, labelBox);
  pdf.text(value, MARGIN + labelBox.width, top, valueBox);
  pdf.x = MARGIN;
  pdf.y = top + height + 8;
}

function holderRows(pdf: Pdf, name: string) {
  pdf.text('Titular').moveUp();
  for (const { text, font } of linesByScript(name)) {
    row(pdf.font(require.resolve(font)), '', text, FACT_WIDTH);
  }
  regular(pdf);
}

function rule(pdf: Pdf) {
  const y = pdf.y + 6;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(pdf.page.width - MARGIN, y)
    .stroke(INK.line);
  pdf.y = y + 16;
}

/** A bill as an A4 document in Spanish. */
export async function renderBill(
  bill: Bill,
  holder: Pick<User, 'name' | 'dni'>,
) {
  // Loaded here, so that no other function's start waits for it.
  const PDFDocument: Pdf = require('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: 'es-AR',
    info: { Title: `Factura ${bill.id}`, Author: brand.name },
  });
  const fact = (label: string, value: string) =>
    row(pdf, label, value, FACT_WIDTH);

  row(bold(pdf, 22, brand.colors.light.brand), brand.name, 'Factura');
  rule(regular(pdf));
  fact('Número', bill.id);
  holderRows(pdf, holder.name);
  fact('DNI', holder.dni);
  fact(
    'Servicio',
    `${PRODUCT_NAMES[bill.productType]} ${formatPhone(bill.number)}`,
  );
  fact('Período', `${date(bill.periodStart)} al ${date(bill.periodEnd)}`);
  fact('Vencimiento', date(bill.dueOn));
  fact('Estado', STATUS_NAMES[bill.status]);
  rule(pdf);

  row(bold(pdf, 11), 'Detalle', 'Importe');
  row(regular(pdf), bill.planName ?? 'Servicio', money(bill.serviceCents));
  for (const { line, atMs, amountCents } of bill.topUps) {
    const label = `Recarga del ${date(dayOf(atMs))} al ${formatPhone(line)}`;
    row(pdf, label, money(amountCents));
  }
  rule(pdf);

  row(bold(pdf, 14), 'Total', money(bill.amountCents));
  row(
    regular(pdf, 10, INK.quiet),
    `IVA incluido (${billingPolicy.ivaPercent} %)`,
    money(ivaIncludedCents(bill)),
  );
  regular(pdf, 8, INK.quiet)
    .moveDown(3)
    .text('Documento no válido como comprobante fiscal.')
    .text(`Consultas: ${brand.helpNumbers.fromAnywhere}`);

  pdf.end();
  return buffer(pdf);
}
