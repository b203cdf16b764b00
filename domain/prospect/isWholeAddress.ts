import { fold } from '../text';

// The numbers in "9 de Julio", "Calle 7" and "Ruta 8" name the street.
const NUMBERED_STREET =
  /\b\d+o? de \p{L}+|\b(calle|av|avda|avenida|diagonal|diag|ruta|rn|rp)\.? ?(nacional |provincial )?\d+/gu;
const INSIDE_A_BUILDING =
  /\b(piso|depto|dpto|dto|departamento|oficina|torre|timbre|local|casa|cp|codigo postal)\b\.? ?(\d+\p{L}?|\p{L}\b)?|\b(planta (baja|alta)|fondo|bis|lote|numero|nro)\b/gu;
const NO_NUMBER = /\bs\/?n\b|\bsin numero\b/g;

const STREET_AND_NUMBER = String.raw`(\p{L}{2}|\d )\D*\d`;
const TOWN = String.raw`\p{L}{3}|\bbs\b`;
const WHOLE = new RegExp(
  `${STREET_AND_NUMBER}.*(${TOWN})|(${TOWN}).*,.*${STREET_AND_NUMBER}`,
  'u',
);

/** True if it has a street, a number or "s/n", and a town. Whether they exist is the courier's to say. */
export const isWholeAddress = (address: string) =>
  WHOLE.test(
    fold(address)
      .replace(NO_NUMBER, '0')
      .replace(NUMBERED_STREET, 'street')
      .replace(INSIDE_A_BUILDING, ''),
  );
