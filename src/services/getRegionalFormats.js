import { getCountry, uses24HourClock } from 'react-native-localize';

export const getRegionalFormats = () => ({
  region: getCountry(),
  uses24HourClock: uses24HourClock(),
});
