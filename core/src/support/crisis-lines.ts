export interface CrisisLine {
  name: string;
  /** As people there write it. */
  number: string;
  takesTexts?: true;
}

export interface CountrySupport {
  name: string;
  emergency: string;
  lines: readonly CrisisLine[];
}

const SAMARITANS = { name: 'Samaritans', number: '116 123' };
const LIFELINE = { name: 'Suicide & Crisis Lifeline', number: '988', takesTexts: true } as const;

/** By ISO 3166 code, in the order of their names. Check each number before a release. */
export const COUNTRIES = {
  AU: { name: 'Australia', emergency: '000', lines: [{ name: 'Lifeline', number: '13 11 14' }] },
  CA: {
    name: 'Canada',
    emergency: '911',
    lines: [{ name: 'Suicide Crisis Helpline', number: '988', takesTexts: true }],
  },
  FR: {
    name: 'France',
    emergency: '112',
    lines: [{ name: 'Numéro national de prévention du suicide', number: '3114' }],
  },
  DE: {
    name: 'Germany',
    emergency: '112',
    lines: [
      { name: 'TelefonSeelsorge', number: '0800 111 0 111' },
      { name: 'TelefonSeelsorge, second line', number: '0800 111 0 222' },
    ],
  },
  GG: { name: 'Guernsey', emergency: '999', lines: [SAMARITANS] },
  IN: { name: 'India', emergency: '112', lines: [{ name: 'Tele-MANAS', number: '14416' }] },
  IE: { name: 'Ireland', emergency: '112', lines: [SAMARITANS] },
  IM: { name: 'Isle of Man', emergency: '999', lines: [SAMARITANS] },
  JE: { name: 'Jersey', emergency: '999', lines: [SAMARITANS] },
  NL: {
    name: 'Netherlands',
    emergency: '112',
    lines: [
      { name: '113 Zelfmoordpreventie', number: '113' },
      { name: '113 Zelfmoordpreventie, second line', number: '0800-0113' },
    ],
  },
  NZ: {
    name: 'New Zealand',
    emergency: '111',
    lines: [{ name: 'Need to talk?', number: '1737', takesTexts: true }],
  },
  PR: {
    name: 'Puerto Rico',
    emergency: '911',
    lines: [LIFELINE, { name: 'Línea PAS', number: '1-800-981-0023' }],
  },
  ES: { name: 'Spain', emergency: '112', lines: [{ name: 'Línea 024', number: '024' }] },
  GB: { name: 'United Kingdom', emergency: '999', lines: [SAMARITANS] },
  US: { name: 'United States', emergency: '911', lines: [LIFELINE] },
} as const satisfies Record<string, CountrySupport>;

/** The code for an unknown region. Choosing it is not the same as having made no choice. */
export const ELSEWHERE = 'ZZ';
export type Country = keyof typeof COUNTRIES | typeof ELSEWHERE;

/** A directory of helplines, for everywhere else. */
export const HELPLINE_DIRECTORY = 'findahelpline.com';

export function countryFromCode(code: string): Country {
  return Object.hasOwn(COUNTRIES, code) ? (code as Country) : ELSEWHERE;
}

export function supportIn(country: Country): CountrySupport | null {
  return country === ELSEWHERE ? null : COUNTRIES[country];
}

export function dialled(number: string): string {
  return number.replace(/\D/g, '');
}
