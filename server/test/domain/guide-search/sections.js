export const SECTIONS = [
  {
    id: 'thermostat-terminals',
    chapter: 'Thermostats',
    title: 'Thermostat terminals',
    body: `> **Switch off power** before you touch any wire.

**C** is the 24 V common. Connect it to the control board.

| Terminal | Function |
| --- | --- |
| Y1 | Cooling, stage 1 |
| G | Fan |

Strip 7 mm of insulation.`,
  },
  {
    id: 'no-c-wire',
    chapter: 'Thermostats',
    title: 'When there is no C wire',
    body: 'Look for a spare wire behind the plate, and connect it to C at both ends.',
  },
  {
    id: 'thermostat-mounting',
    chapter: 'Thermostats',
    title: 'Mounting the thermostat',
    body: 'Fix the plate with two screws.\n\nKeep a deadband of 4 °C on a heat pump.',
  },
  {
    id: 'gateway-mounting',
    chapter: 'Gateway',
    title: 'Mounting the gateway',
    body: `Fix the bracket with four screws.

For a factory reset, hold the button for 15 seconds.

| Device | Model |
| --- | --- |
| Gateway | GX20 |`,
  },
  {
    id: 'error-codes',
    chapter: 'Troubleshooting',
    title: 'Error codes',
    body: `| Code | Meaning |
| --- | --- |
| E04 | Supply interrupted |
| E07 | Probe shorted |`,
  },
  {
    id: 'safety',
    chapter: 'Before you start',
    title: 'Safety',
    body: `Never connect a baseboard heater on 240 V.

Lock out the supply in this order:

1. Open the disconnect.
2. Fit your padlock.

An ID uses the digits and A–F.`,
  },
];
