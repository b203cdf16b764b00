import { trialPolicy } from '@domain/line/cycle';
import { formatData } from '../../i18n/format';

/** The trial's terms, as its texts take them. */
export const trialFigures = () => ({
  data: formatData(trialPolicy.dataMB),
  months: trialPolicy.months,
});
