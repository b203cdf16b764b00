import type { TFunction } from 'i18next';
import { brand } from '../../config/brand';

export const MAKERS = [
  'samsung',
  'motorola',
  'xiaomi',
  'iphone',
  'android',
] as const;
export type Maker = (typeof MAKERS)[number];

export const TOPICS = ['apn', 'voicemail', 'esim'] as const;
export type Topic = (typeof TOPICS)[number];

const ANDROID_STEPS = {
  apn: ['openMenu', 'addApn', 'typeApn', 'chooseApn', 'testData'],
  voicemail: ['openMenu', 'typeVoicemail', 'callVoicemail', 'recordGreeting'],
  esim: ['getQr', 'joinWifi', 'openMenu', 'scanQr', 'useEsim'],
} as const;

// An iPhone takes its voicemail number from the SIM, and edits its one APN in place.
const IPHONE_STEPS = {
  apn: ['openMenu', 'typeIphoneApn', 'leaveToSave', 'testData'],
  voicemail: ['openMenu', 'callVoicemail', 'recordGreeting'],
  esim: ANDROID_STEPS.esim,
} as const;

export const stepsOf = (
  maker: Maker,
  topic: Topic,
  t: TFunction<'phoneSetup'>,
) =>
  (maker === 'iphone' ? IPHONE_STEPS : ANDROID_STEPS)[topic].map(step =>
    t(`steps.${step}`, {
      menu: t(`menus.${maker}.${topic}`),
      brand: brand.name,
      voicemail: brand.phoneSetup.voicemail,
      help: brand.helpNumbers.fromAnywhere,
    }),
  );

/** The carrier's values for the fields of the phone's APN form. */
export function apnFieldsOf(maker: Maker) {
  const { apn, apnUser, mcc, mnc } = brand.phoneSetup;
  const access = [
    { field: 'apn', value: apn },
    { field: 'user', value: apnUser },
  ] as const;
  return maker === 'iphone'
    ? access
    : ([
        { field: 'name', value: brand.name },
        ...access,
        { field: 'mcc', value: mcc },
        { field: 'mnc', value: mnc },
      ] as const);
}
