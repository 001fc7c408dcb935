import * as Linking from 'expo-linking';

import { Platform } from 'react-native';

import { system } from '@adapters/system';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test.each([
  ['(253) 555-0142', 'tel:2535550142'],
  ['+1 253 555 0142', 'tel:+12535550142'],
  ['253-555-0142 ext. 12', 'tel:2535550142'],
])('dials %s as %s', async (phoneNumber, expected) => {
  await system.openDialer(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test("opens the phone's maps app with the address encoded", async () => {
  const prefix = Platform.select({ ios: 'maps:?q=', android: 'geo:0,0?q=' });

  await system.openMaps('5th & Pine #2');

  expect(Linking.openURL).toHaveBeenLastCalledWith(`${prefix}5th%20%26%20Pine%20%232`);
});
