export { checkPayment } from './checkPayment';
export { pay } from './pay';
export { billPdf } from './pdf/billPdf';
export { billPdfLink } from './pdf/billPdfLink';
