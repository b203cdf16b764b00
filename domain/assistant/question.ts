import type { Meter } from '../line/meters';
import type { ProductType } from '../line/product';
import type { Day } from '../time';
import type { Topic } from './reading/topicOf';

/** Both days included. */
export interface Days {
  from: Day;
  to: Day;
}

/** `thisMonth` is the cycle for usage, and the calendar's for payments. */
export type Period =
  Days | 'thisMonth' | 'latest' | 'previous' | 'future' | 'unclear';

/** How a question points at a product. All that it says must hold. */
export interface Naming {
  types: ProductType[] | null;
  /** The end of its number. */
  digits: string | null;
  /** A word that may be a line's name. */
  owner: string | null;
  /** Not the one chosen in the switcher. */
  other: boolean;
}

export interface Question {
  topic: Topic;
  period: Period | null;
  product: Naming | null;
  measure: Meter['kind'] | null;
}
