export const GUIDE = {
  version: 1,
  images: [{ key: 'terminals.png', bytes: 100, width: 1200, height: 700 }],
  sections: [
    {
      id: 'thermostat-terminals',
      chapter: 'Thermostats',
      title: 'Thermostat terminals',
      imageKeys: ['terminals.png'],
      version: 1,
      body: `> **Switch off power** first.

![Usual wiring](terminals.png)

**C** is the 24 V common.

See [the fault list](#error-codes) or [our site](https://corvane.example).`,
    },
    {
      id: 'error-codes',
      chapter: 'Troubleshooting',
      title: 'Error codes',
      imageKeys: [],
      version: 1,
      body: `| Code | Meaning |
| --- | --- |
| E04 | Supply interrupted |
| E07 | - probe shorted |

![Remote picture](https://corvane.example/picture.png)`,
    },
  ],
};
