const createSetpoint = (number, unit = '°C') => ({ text: String(number), unit });

/** @param {Record<string, string>} colorsByTerminal */
export function createWiring(colorsByTerminal) {
  return Object.entries(colorsByTerminal).map(([terminal, color]) => ({ terminal, color }));
}

const THERMOSTAT_WIRES = { R: 'red', C: 'blue', Y1: 'yellow', G: 'green' };
const THERMOSTAT_ANSWERS = {
  'thermostat-heat-setpoint': createSetpoint(20),
  'thermostat-cool-setpoint': createSetpoint(23),
  'thermostat-fan-check': 'Air at the vents',
  'thermostat-cool-check': 'Cold air at the vents',
  'thermostat-heat-check': 'Warm air at the vents',
};
const COOLER_WIRES = { L: 'black', N: 'white', GND: 'green', CMP: 'red', FAN: 'blue', P1: 'gray' };

/**
 * A finished survey for each variant of equipment, without its serial. `answers` holds values and
 * `photos` holds ids from `SAMPLE_PHOTOS`, both by step id.
 */
export const SURVEYS = {
  gateway: {
    equipmentType: 'gateway',
    answers: { 'gateway-uplink': 'Ethernet', 'gateway-light-check': 'Solid green' },
    photos: { 'gateway-photos': ['gateway'] },
  },
  controller: {
    equipmentType: 'controller',
    answers: {
      'controller-wiring': createWiring({
        '24V': 'red',
        COM: 'black',
        'A+': 'white',
        'B-': 'blue',
        REF: 'green',
      }),
      'controller-termination': 'In the middle, TERM off',
    },
    photos: { 'controller-photos': ['controller-wiring'] },
  },
  conventionalThermostat: {
    equipmentType: 'thermostat',
    answers: {
      'thermostat-system': 'Conventional',
      'thermostat-wiring': createWiring({ ...THERMOSTAT_WIRES, W1: 'white' }),
      ...THERMOSTAT_ANSWERS,
    },
    photos: {
      'thermostat-old-wiring-photo': ['old-wiring'],
      'thermostat-photos': ['thermostat-wiring', 'control-board'],
    },
  },
  heatPumpThermostat: {
    equipmentType: 'thermostat',
    answers: {
      'thermostat-system': 'Heat pump',
      'thermostat-heat-pump-wiring': createWiring({
        ...THERMOSTAT_WIRES,
        'O/B': 'orange',
        AUX: 'white',
      }),
      'thermostat-reversing-valve': 'In cooling (O)',
      ...THERMOSTAT_ANSWERS,
    },
    photos: {
      'thermostat-old-wiring-photo': ['heat-pump-old-wiring'],
      'thermostat-photos': ['heat-pump-wiring', 'heat-pump-board'],
    },
  },
  cooler: {
    equipmentType: 'refrigeration_unit',
    answers: {
      'refrigeration-box-type': 'Cooler',
      'refrigeration-wiring': createWiring(COOLER_WIRES),
      'refrigeration-cooler-setpoint': createSetpoint(3),
      'refrigeration-pull-down-check': 'Falling or at setpoint',
    },
    photos: { 'refrigeration-photos': ['refrigeration-wiring', 'box-probe'] },
  },
  freezer: {
    equipmentType: 'refrigeration_unit',
    answers: {
      'refrigeration-box-type': 'Freezer',
      'refrigeration-wiring': createWiring({ ...COOLER_WIRES, DEF: 'orange', P2: 'gray' }),
      'refrigeration-freezer-setpoint': createSetpoint(-20),
      'refrigeration-defrost-interval': createSetpoint(6, 'h'),
      'refrigeration-pull-down-check': 'Falling or at setpoint',
    },
    photos: { 'refrigeration-photos': ['freezer-wiring', 'box-probe'] },
  },
  coolerSensor: {
    equipmentType: 'temp_sensor',
    answers: { 'sensor-location': 'Cooler', 'sensor-cooler-alarm': createSetpoint(5) },
    photos: { 'sensor-photos': ['sensor'] },
  },
  freezerSensor: {
    equipmentType: 'temp_sensor',
    answers: { 'sensor-location': 'Freezer', 'sensor-freezer-alarm': createSetpoint(-12) },
    photos: { 'sensor-photos': ['sensor'] },
  },
};
