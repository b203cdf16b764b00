import type { Meter } from '@domain/line/meters';
import { formatData, formatNumber } from '../../i18n/format';

export const formatMeter = (kind: Meter['kind'], amount: number) =>
  kind === 'data' ? formatData(amount) : formatNumber(amount);
