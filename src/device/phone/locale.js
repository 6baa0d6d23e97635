import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';

// Hermes has no Intl.Locale week data. These lists follow Unicode CLDR; all others start on Monday.
const SUNDAY_FIRST_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

function getFirstWeekday(countryCode) {
  if (SUNDAY_FIRST_COUNTRIES.includes(countryCode)) return 0;
  return SATURDAY_FIRST_COUNTRIES.includes(countryCode) ? 6 : 1;
}

export const locale = {
  read: () => ({
    languageCode: getLocales()[0].languageCode,
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
    firstWeekday: getFirstWeekday(getCountry()),
  }),
};
