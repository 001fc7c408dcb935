import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';

export const system = {
  appVersion: Constants.expoConfig?.version,
  getLanguageCode: () => getLocales()[0].languageCode,
  openSettings: () => Linking.openSettings(),

  /** Dials the number before any extension (`x12`, `ext. 12`), without its punctuation. */
  openDialer(phoneNumber) {
    const [mainNumber] = phoneNumber.split(/x/i);
    return Linking.openURL(`tel:${mainNumber.replace(/[^\d+]/g, '')}`);
  },
};
