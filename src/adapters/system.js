import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform, Share } from 'react-native';

const TEMPERATURE_UNITS = { celsius: '°C', fahrenheit: '°F' };

const MAPS_SEARCH_URL = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

export const system = {
  appVersion: Constants.expoConfig?.version,
  platformName: `${Platform.OS} ${Platform.Version}`,
  getLanguageCode: () => getLocales()[0].languageCode,
  getTemperatureUnit: () => TEMPERATURE_UNITS[getLocales()[0].temperatureUnit] ?? null,
  getTimeZone: () => getCalendars()[0].timeZone,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  openMaps: (address) => Linking.openURL(MAPS_SEARCH_URL + encodeURIComponent(address)),
  shareText: (text) => Share.share({ message: text }),

  /** Dials the number before any extension (`x12`, `ext. 12`), without its punctuation. */
  openDialer(phoneNumber) {
    const [mainNumber] = phoneNumber.split(/x/i);
    return Linking.openURL(`tel:${mainNumber.replace(/[^\d+]/g, '')}`);
  },
};
