import { applyBundleDifference, listPartDigests } from '@services/api/bundleParts.js';
import fc from 'fast-check';

import { getBundleDifference } from '../../server/src/features/installs/bundle-difference.js';

const compareDeviceIds = (first, second) => first.deviceId.localeCompare(second.deviceId);

// Few distinct values, so that consecutive bundles have parts in common.
const listArbitrary = fc
  .tuple(fc.nat(65), fc.nat(65))
  .map(([length, removedId]) => [...Array(length).keys()].filter((id) => id !== removedId));
const bundleArbitrary = fc.record(
  {
    install: fc.record({ revision: fc.nat(2) }),
    signature: fc.constantFrom(null, { id: 'signature' }),
    devices: listArbitrary,
    photos: listArbitrary,
    answers: fc
      .array(fc.record({ deviceId: fc.constantFrom('0', '9', 'a', 'f'), value: fc.nat(1) }))
      .map((answers) => answers.sort(compareDeviceIds)),
    optionalField: fc.constant([]),
  },
  { requiredKeys: ['install', 'signature', 'devices', 'photos', 'answers'] },
);

function pullBundle(storedBundle, serverBundle) {
  const difference = getBundleDifference(serverBundle, listPartDigests(storedBundle));
  return applyBundleDifference(storedBundle, difference);
}

test('a difference turns any stored bundle into the bundle of the server', () => {
  fc.assert(
    fc.property(fc.array(bundleArbitrary), (serverBundles) => {
      let storedBundle = null;
      for (const serverBundle of serverBundles) {
        storedBundle = JSON.parse(JSON.stringify(pullBundle(storedBundle, serverBundle)));
        expect(storedBundle).toEqual({ ...serverBundle, partIndex: expect.any(Array) });
      }
    }),
  );
});

test('a bundle without a part index is replaced whole', () => {
  const bundle = pullBundle({ devices: [1], formerField: true }, { devices: [2] });

  expect(bundle).toEqual({ devices: [2], partIndex: expect.any(Array) });
});

test("a new answer transfers only its device's answers", () => {
  const [first, second, third] = ['a', 'b', 'c'].map((deviceId) => ({ deviceId }));
  const digests = listPartDigests(pullBundle(null, { answers: [first, third] }));

  const { newParts } = getBundleDifference({ answers: [first, second, third] }, digests);

  expect(newParts.map(({ content }) => content)).toEqual([[second]]);
});
