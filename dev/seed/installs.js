import { createWiring, SURVEYS } from './surveys.js';

function createDevice(label, survey, { answers, photos, isLeftOut = false } = {}) {
  return {
    label,
    isLeftOut,
    equipmentType: survey.equipmentType,
    answers: { ...survey.answers, ...answers },
    photos: { ...survey.photos, ...photos },
  };
}

/**
 * The sample technician's installs. `dayOffset` is the scheduled date in days from today. An
 * assigned install is seeded without its devices' answers and photos, which then describe what a
 * technician would find on site. A device that `isLeftOut` is never answered. An incident names its
 * device by label, and its `photos` are sample photo ids.
 */
export const SAMPLE_INSTALLS = {
  reference: {
    status: 'assigned',
    dayOffset: 0,
    site: {
      name: 'Harbor Grill #214',
      addressLine: '418 Pier Ave',
      city: 'Tacoma',
      contactName: 'Dana Ortiz',
      contactPhone: '(253) 555-0142',
      accessNotes:
        'Use the delivery door on Dock St. The roof hatch is in dry storage; Dana has the key and leaves at 3 pm.',
    },
    devices: [
      createDevice('Network closet', SURVEYS.gateway),
      createDevice('Electrical room', SURVEYS.controller),
      createDevice('Kitchen', SURVEYS.conventionalThermostat),
      createDevice('Dining room', SURVEYS.conventionalThermostat),
      createDevice('Bar', SURVEYS.conventionalThermostat),
      createDevice('Walk-in cooler', SURVEYS.cooler),
      createDevice('Walk-in freezer', SURVEYS.freezer),
      createDevice('Produce shelf', SURVEYS.coolerSensor),
      createDevice('Prep table', SURVEYS.coolerSensor),
      createDevice('Line reach-in', SURVEYS.coolerSensor),
      createDevice('Bottle cooler', SURVEYS.coolerSensor),
      createDevice('Freezer shelf', SURVEYS.freezerSensor),
      createDevice('Dessert freezer', SURVEYS.freezerSensor),
    ],
  },

  small: {
    status: 'assigned',
    dayOffset: 1,
    site: {
      name: 'Northgate Pharmacy',
      addressLine: '9620 Alder Way NE',
      city: 'Seattle',
      contactName: 'Mei Tanaka',
      contactPhone: '(206) 555-0118',
      accessNotes: 'Sign in at the counter. Staff must escort you behind it.',
    },
    devices: [
      createDevice('Back office', SURVEYS.gateway),
      createDevice('Sales floor', SURVEYS.conventionalThermostat),
    ],
  },

  inProgress: {
    status: 'in_progress',
    dayOffset: 0,
    site: {
      name: 'Cedar Street Bakery',
      addressLine: '52 Cedar St',
      city: 'Puyallup',
      contactName: 'Noor Haddad',
      contactPhone: '(253) 555-0177',
      accessNotes: 'Park in the alley. The ovens are hot until noon.',
    },
    devices: [
      createDevice('Office shelf', SURVEYS.gateway),
      createDevice('Shop front', SURVEYS.conventionalThermostat, {
        photos: { 'thermostat-photos': ['thermostat-wiring'] },
      }),
      createDevice('Dough cooler', SURVEYS.coolerSensor),
    ],
    questions: [
      {
        deviceLabel: 'Dough cooler',
        stepId: 'sensor-location',
        text: 'Noor wants a second sensor in the proofing cabinet. Is that covered by this order?',
      },
    ],
  },

  returned: {
    status: 'returned',
    dayOffset: -2,
    site: {
      name: 'Maple Market',
      addressLine: '77 Capitol Way',
      city: 'Olympia',
      contactName: 'Sam Reyes',
      contactPhone: '(360) 555-0163',
      accessNotes: 'Ring at the loading dock. Keep the deli case on between 11 am and 1 pm.',
    },
    devices: [
      createDevice('Manager’s office', SURVEYS.gateway),
      createDevice('Stock room panel', SURVEYS.controller),
      createDevice('Sales floor', SURVEYS.conventionalThermostat, {
        answers: {
          'thermostat-wiring': createWiring({ R: 'red', C: 'blue', Y1: 'yellow', W1: 'white' }),
        },
      }),
      createDevice('Deli case', SURVEYS.cooler, {
        photos: { 'refrigeration-photos': ['blurred-wiring', 'box-probe'] },
      }),
      createDevice('Dairy case', SURVEYS.coolerSensor),
    ],
    questions: [
      {
        deviceLabel: 'Manager’s office',
        stepId: 'gateway-uplink',
        text: 'The switch in the office has two free ports. Which one did their IT set up for us?',
        reply: 'Port 7. Port 8 is on the payment network, so leave that one empty.',
      },
    ],
    review: {
      comment: 'Nearly there. Two things to fix before we can approve.',
      flags: [
        {
          deviceLabel: 'Deli case',
          stepId: 'refrigeration-photos',
          comment: 'Terminal letters are out of focus.',
        },
        {
          deviceLabel: 'Sales floor',
          stepId: 'thermostat-wiring',
          comment: 'The photo shows green on G, but G isn’t recorded.',
        },
      ],
    },
  },

  submitted: {
    status: 'submitted',
    dayOffset: -1,
    site: {
      name: 'Café Lumière',
      addressLine: '1310 Bay St',
      city: 'Gig Harbor',
      contactName: 'Élise Moreau',
      contactPhone: '(253) 555-0109',
      accessNotes: 'The heat pump is behind the patio gate. Ask at the counter for the code.',
    },
    devices: [
      createDevice('Pantry', SURVEYS.gateway, { answers: { 'gateway-uplink': 'Cellular' } }),
      createDevice('Basement panel', SURVEYS.controller, {
        answers: { 'controller-note': 'The transformer is on breaker 14 in panel B.' },
      }),
      createDevice('Seating area', SURVEYS.heatPumpThermostat, {
        answers: {
          'thermostat-cool-check': 'Too cold outside to test',
          'thermostat-note': 'It was 6 °C outside, so cooling still needs a test.',
        },
      }),
      createDevice('Walk-in freezer', SURVEYS.freezer),
      createDevice('Pastry case', SURVEYS.coolerSensor),
    ],
  },

  withExceptions: {
    status: 'submitted',
    dayOffset: -1,
    site: {
      name: 'Pine Ridge Diner',
      addressLine: '640 Meridian Ave',
      city: 'Edgewood',
      contactName: 'Tom Whitaker',
      contactPhone: '(253) 555-0126',
      accessNotes: 'The roof ladder is behind the kitchen door.',
    },
    devices: [
      createDevice('Staff room', SURVEYS.gateway),
      createDevice('Booths', SURVEYS.conventionalThermostat, {
        answers: { 'thermostat-cool-check': 'No cooling' },
      }),
      createDevice('Counter', SURVEYS.conventionalThermostat, {
        answers: { 'thermostat-heat-check': 'No heating on this system' },
      }),
      createDevice('Pie case', SURVEYS.coolerSensor, { isLeftOut: true }),
    ],
    incidents: [
      {
        kind: 'finding',
        deviceLabel: 'Booths',
        stepId: 'thermostat-cool-check',
        reason: 'on_arrival',
        note: 'There is 24 V on Y1 at the unit, and its contactor is burnt.',
        photos: ['thermostat-wiring'],
      },
      { kind: 'finding', reason: 'on_arrival', note: 'Water pools under the roof hatch.' },
      {
        kind: 'replacement',
        deviceLabel: 'Counter',
        reason: 'dead',
        note: 'The screen stayed blank.',
      },
      {
        kind: 'not_installed',
        deviceLabel: 'Pie case',
        reason: 'damaged',
        note: 'The case is cracked.',
      },
    ],
  },

  leftEarly: {
    status: 'in_progress',
    dayOffset: -1,
    site: {
      name: 'Lakeside Deli',
      addressLine: '18 Shore Rd',
      city: 'Lakewood',
      contactName: 'Ana Petrov',
      contactPhone: '(253) 555-0154',
      accessNotes: 'The landlord keeps the roof key.',
    },
    devices: [
      createDevice('Storeroom', SURVEYS.gateway),
      createDevice('Front of house', SURVEYS.conventionalThermostat, { isLeftOut: true }),
    ],
    incidents: [
      {
        kind: 'early_departure',
        reason: 'no_access',
        note: 'The roof is locked, and the landlord is back on Thursday.',
      },
    ],
  },

  approved: {
    status: 'approved',
    dayOffset: -5,
    site: {
      name: 'Rainier Fresh Foods',
      addressLine: '2805 Summit Blvd',
      city: 'Auburn',
      contactName: 'Marcus Bell',
      contactPhone: '(253) 555-0190',
      accessNotes: 'Check in at customer service. High-visibility vests are required in receiving.',
    },
    devices: [
      createDevice('Server rack wall', SURVEYS.gateway),
      createDevice('Machine room', SURVEYS.controller),
      createDevice('Checkout lanes', SURVEYS.conventionalThermostat),
      createDevice('Dairy walk-in', SURVEYS.cooler),
      createDevice('Frozen walk-in', SURVEYS.freezer),
      createDevice('Milk shelf', SURVEYS.coolerSensor),
      createDevice('Frozen aisle', SURVEYS.freezerSensor),
    ],
    review: { comment: 'Clean work and clear photos. Thank you.', flags: [] },
  },
};
