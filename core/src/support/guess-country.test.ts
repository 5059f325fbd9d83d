import { guessCountry } from '.';

test.each([
  ['Europe/London', 'en-US', 'GB'],
  ['America/Toronto', 'en-US', 'CA'],
  ['America/Indiana/Knox', 'es-MX', 'US'],
  ['Asia/Calcutta', 'en-GB', 'IN'],
  ['Australia/Perth', undefined, 'AU'],
  ['America/Sao_Paulo', 'en-US', 'ZZ'],
  ['Europe/Vienna', 'de-DE', 'ZZ'],
  ['America/Puerto_Rico', 'es-US', 'PR'],
  ['Pacific/Guam', 'en-US', 'US'],
  ['Europe/Isle_of_Man', 'en-GB', 'IM'],
  ['Europe/Jersey', 'en-GB', 'JE'],
  ['UTC', 'en-IE', 'IE'],
  ['Etc/GMT+1', 'en-Latn-NZ-u-hc-h23', 'NZ'],
  [undefined, 'fr', 'ZZ'],
])('a device in %s that speaks %s is taken to be in %s', (zone, locale, country) => {
  expect(guessCountry(zone, locale)).toBe(country);
});
