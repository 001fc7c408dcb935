const SERIAL_PREFIXES = {
  gateway: 'D2E85A31',
  controller: '5E9B04C2',
  thermostat: 'A4C1380F',
  refrigeration_unit: '7C2F80D1',
  temp_sensor: 'C6A13B5E0042',
};
const SEEDED_SERIAL_COUNT = 20;
const UNUSED_SERIAL_COUNT = 60;
const FIRST_SUFFIX = 0x7120;
const SUFFIX_INCREMENT = 0x2b;

function createSerialsByType(startIndex, serialCount) {
  return Object.fromEntries(
    Object.entries(SERIAL_PREFIXES).map(([equipmentType, prefix]) => [
      equipmentType,
      Array.from({ length: serialCount }, (_, index) => {
        const suffix = FIRST_SUFFIX + (startIndex + index) * SUFFIX_INCREMENT;
        return prefix + suffix.toString(16).toUpperCase();
      }),
    ]),
  );
}

/** Registered serials that no sample install uses, by equipment type. */
export const UNUSED_SERIALS = createSerialsByType(0, UNUSED_SERIAL_COUNT);

/** Registered serials reserved for the sample installs, by equipment type. */
export const SEEDED_SERIALS = createSerialsByType(UNUSED_SERIAL_COUNT, SEEDED_SERIAL_COUNT);

/** Matches the 12-character serial pattern but is not in the registry. */
export const REJECTED_SERIAL = '7C2F80D1904E';
