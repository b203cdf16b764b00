import type { ProductType, Usage } from '@domain/line/product';
import { MB_PER_GB } from '@domain/units';

export const DEMO_PASSWORD = 'demo1234';
export const AGENT_EMAIL = 'agente@example.com';

export interface DemoProduct {
  type: ProductType;
  number: string;
  /** The products file's columns for the plan. */
  terms: ReturnType<typeof plan>;
  daysIntoCycle: number;
  usualDay: Partial<Usage>;
  balancePesos?: number;
  status?: 'suspended';
  /** When the latest bill is due, counted from today. Without it, that bill is paid. */
  dueInDays?: number;
}

export interface DemoCustomer {
  name: string;
  dni: string;
  about: string;
  products: [DemoProduct, ...DemoProduct[]];
}

const plan = (name: string, price: number, gb = 0, minutes = 0, sms = 0) => ({
  plan: name,
  price,
  data_mb: gb * MB_PER_GB,
  minutes,
  sms,
});

const PLAN_8_GB = plan('Plan 8 GB', 12_900, 8, 500, 200);

/** Lucía's daughter, who has one of her lines and signs in with its number. */
export const MEMBER = { name: 'Emma', number: '1155550109' };

/** Invented people, by the name that the demo's story knows them by. */
export const CUSTOMERS = {
  lucia: {
    name: 'Lucía Fernández',
    dni: '31480101',
    about: 'a family of three lines, fibre, a bill to pay',
    products: [
      {
        type: 'mobile_postpaid',
        number: '1155550101',
        terms: plan('Plan 15 GB', 18_450, 15, 1000, 500),
        daysIntoCycle: 18,
        usualDay: { dataMB: 300, minutes: 10, sms: 1 },
        dueInDays: 9,
      },
      {
        type: 'mobile_postpaid',
        number: '1155550102',
        terms: PLAN_8_GB,
        daysIntoCycle: 18,
        usualDay: { dataMB: 160, minutes: 6, sms: 0.5 },
      },
      {
        type: 'mobile_postpaid',
        number: MEMBER.number,
        terms: plan('Plan 3 GB', 7400, 3, 300, 100),
        daysIntoCycle: 18,
        usualDay: { dataMB: 150, minutes: 2 },
      },
      {
        type: 'fibre',
        number: 'FIB-100101',
        terms: plan('Fibra 300 Mb', 24_990),
        daysIntoCycle: 18,
        usualDay: { dataMB: 11_000 },
      },
    ],
  },
  tomas: {
    name: 'Tomás Fernández',
    dni: '43210104',
    about: 'prepaid, has asked Lucía for 2 GB',
    products: [
      {
        type: 'mobile_prepaid',
        number: '1155550104',
        terms: plan('Prepago 4 GB', 0, 4, 100, 100),
        daysIntoCycle: 12,
        usualDay: { dataMB: 210, minutes: 3, sms: 1 },
        balancePesos: 1500,
      },
    ],
  },
  marta: {
    name: 'Marta Gómez',
    dni: '14620103',
    about: "postpaid, Lucía's mother",
    products: [
      {
        type: 'mobile_postpaid',
        number: '3515550103',
        terms: plan('Plan 5 GB', 9800, 5, 1000, 200),
        daysIntoCycle: 22,
        usualDay: { dataMB: 190, minutes: 24, sms: 2 },
      },
    ],
  },
  sofia: {
    name: 'Sofía Romero',
    dni: '33750105',
    about: "postpaid, Lucía's friend",
    products: [
      {
        type: 'mobile_postpaid',
        number: '3415550105',
        terms: plan('Plan 30 GB', 27_300, 30, 2000, 1000),
        daysIntoCycle: 8,
        usualDay: { dataMB: 620, minutes: 14, sms: 0.5 },
      },
    ],
  },
  raul: {
    name: 'Raúl Medina',
    dni: '8540106',
    about: 'landline and broadband, a support case',
    products: [
      {
        type: 'broadband',
        number: 'BA-100106',
        terms: plan('Internet 50 Mb', 15_800),
        daysIntoCycle: 5,
        usualDay: { dataMB: 3800 },
        dueInDays: 10,
      },
      {
        type: 'landline',
        number: '1145550106',
        terms: plan('Línea Hogar', 6200),
        daysIntoCycle: 5,
        usualDay: { minutes: 18 },
        dueInDays: 10,
      },
    ],
  },
  diego: {
    name: 'Diego Sosa',
    dni: '27390107',
    about: 'suspended, an overdue bill',
    products: [
      {
        type: 'mobile_postpaid',
        number: '2215550107',
        terms: PLAN_8_GB,
        daysIntoCycle: 25,
        usualDay: { dataMB: 220, minutes: 9, sms: 1 },
        status: 'suspended',
        dueInDays: -10,
      },
    ],
  },
} satisfies Record<string, DemoCustomer>;

export const ALL_PRODUCTS = Object.values<DemoCustomer>(CUSTOMERS).flatMap(
  ({ dni, name, products }) =>
    products.map(product => ({ dni, name, ...product })),
);

export const firstNumberOf = ({ products }: DemoCustomer) => products[0].number;
