import { countryFromCode, ELSEWHERE, type COUNTRIES, type Country } from './crisis-lines';

/** The IANA zones of each country, with the older names that devices still report. */
const ZONES: Record<keyof typeof COUNTRIES, RegExp> = {
  AU: /^Australia\//,
  CA: /^Canada\/|^America\/(Atikokan|Blanc-Sablon|Cambridge_Bay|Coral_Harbour|Creston|Dawson|Dawson_Creek|Edmonton|Fort_Nelson|Glace_Bay|Goose_Bay|Halifax|Inuvik|Iqaluit|Moncton|Montreal|Rankin_Inlet|Regina|Resolute|St_Johns|Swift_Current|Toronto|Vancouver|Whitehorse|Winnipeg|Yellowknife)$/,
  DE: /^Europe\/(Berlin|Busingen)$/,
  ES: /^(Europe\/Madrid|Atlantic\/Canary|Africa\/Ceuta)$/,
  FR: /^Europe\/Paris$/,
  GB: /^Europe\/(London|Belfast)$/,
  GG: /^Europe\/Guernsey$/,
  IE: /^Europe\/Dublin$/,
  IM: /^Europe\/Isle_of_Man$/,
  IN: /^Asia\/(Kolkata|Calcutta)$/,
  JE: /^Europe\/Jersey$/,
  NL: /^Europe\/Amsterdam$/,
  NZ: /^Pacific\/(Auckland|Chatham)$/,
  PR: /^America\/Puerto_Rico$/,
  US: /^US\/|^Pacific\/(Guam|Honolulu|Pago_Pago|Saipan)$|^America\/(Indiana|Kentucky|North_Dakota)\/|^America\/(Adak|Anchorage|Boise|Chicago|Denver|Detroit|Indianapolis|Juneau|Los_Angeles|Louisville|Menominee|Metlakatla|New_York|Nome|Phoenix|Sitka|St_Thomas|Yakutat)$/,
};

/**
 * The zone says where a device is and the locale only how it speaks: many people far from the United States
 * use en-US. So the locale counts only when the zone names no place, as UTC does.
 */
export function guessCountry(zone: string | undefined, locale: string | undefined): Country {
  if (zone?.includes('/') && !zone.startsWith('Etc/')) {
    return countryFromCode(Object.entries(ZONES).find(([, zones]) => zones.test(zone))?.[0] ?? ELSEWHERE);
  }
  return countryFromCode(locale?.match(/[-_]([A-Z]{2})(?![A-Za-z])/)?.[1] ?? ELSEWHERE);
}
