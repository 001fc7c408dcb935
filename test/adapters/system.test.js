import * as Linking from 'expo-linking';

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
