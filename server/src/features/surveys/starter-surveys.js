import { stepSchema } from '../publishing/schemas.js';

// Each text is a pair of its English and its Spanish.

function createStep(id, kind, { prompt, label, texts = [], ...fields }) {
  const translations = { es: Object.fromEntries([prompt, label, ...texts]) };
  return { id, kind, prompt: prompt[0], label: label[0], required: true, translations, ...fields };
}

function createWiringStep(terminals) {
  return createStep('wiring', 'wiring', {
    prompt: ['Which wire is on each terminal?', '¿Qué cable va en cada terminal?'],
    label: ['Wiring', 'Cableado'],
    terminals: terminals.map(([id, [description], required]) => ({ id, description, required })),
    texts: terminals.map(([, description]) => description),
  });
}

function createCheckStep(prompt) {
  return createStep('check', 'choice', {
    prompt,
    label: ['Check', 'Prueba'],
    isFunctionalCheck: true,
    options: ['Yes', 'No', 'Couldn’t test'],
    outcomes: { Yes: 'passed', No: 'problem', 'Couldn’t test': 'not_tested' },
    texts: [
      ['Yes', 'Sí'],
      ['Couldn’t test', 'No se pudo probar'],
    ],
  });
}

const createTemperatureStep = (id, fields) => createStep(id, 'setpoint', { unit: '°C', ...fields });

const SERIAL_STEP = createStep('serial', 'identifier', {
  prompt: ['Scan the serial number', 'Escanea el número de serie'],
  label: ['Serial', 'N.º de serie'],
  isSerial: true,
});

const PHOTO_STEP = createStep('photos', 'photo', {
  prompt: ['Photograph the installed device', 'Fotografía el equipo instalado'],
  label: ['Photos', 'Fotos'],
});

const NOTE_STEP = createStep('note', 'note', {
  prompt: ['Anything the install team should know?', '¿Algo que deba saber el equipo técnico?'],
  label: ['Note', 'Nota'],
  required: false,
});

const POWER_TERMINAL = ['24 V power', 'Alimentación de 24 V'];
const COMMON_TERMINAL = ['Common', 'Común'];

/** The steps between the serial and the photos. */
const STEPS_BY_TYPE = {
  gateway: [createCheckStep(['Is it online?', '¿Está en línea?'])],
  controller: [
    createWiringStep([
      ['24V', POWER_TERMINAL, true],
      ['COM', COMMON_TERMINAL, true],
    ]),
    createCheckStep(['Does it power up?', '¿Enciende?']),
  ],
  thermostat: [
    createWiringStep([
      ['R', POWER_TERMINAL, true],
      ['C', COMMON_TERMINAL, true],
      ['Y', ['Cooling', 'Refrigeración'], false],
      ['W', ['Heating', 'Calefacción'], false],
      ['G', ['Fan', 'Ventilador'], false],
    ]),
    createTemperatureStep('heat', {
      prompt: ['What is the heating setpoint?', '¿Cuál es la consigna de calefacción?'],
      label: ['Heat', 'Calor'],
      min: 10,
      max: 30,
    }),
    createTemperatureStep('cool', {
      prompt: ['What is the cooling setpoint?', '¿Cuál es la consigna de refrigeración?'],
      label: ['Cool', 'Frío'],
      min: 10,
      max: 30,
    }),
    createCheckStep(['Does the system respond?', '¿Responde el sistema?']),
  ],
  refrigeration_unit: [
    createWiringStep([
      ['L', ['Line power', 'Línea'], true],
      ['N', ['Neutral', 'Neutro'], true],
      ['GND', ['Ground', 'Tierra'], true],
    ]),
    createTemperatureStep('setpoint', {
      prompt: ['What is the box setpoint?', '¿Cuál es la consigna de la cámara?'],
      label: ['Box setpoint', 'Consigna'],
      min: -30,
      max: 10,
    }),
    createCheckStep(['Is the temperature falling?', '¿Está bajando la temperatura?']),
  ],
  temp_sensor: [createCheckStep(['Does it report a reading?', '¿Envía una lectura?'])],
};

/** Returns a short survey that suits most makers' equipment of one type, and needs no guide. */
export function getStarterSurvey(equipmentType) {
  const steps = [SERIAL_STEP, ...STEPS_BY_TYPE[equipmentType], PHOTO_STEP, NOTE_STEP];
  return steps.map((step, index) =>
    stepSchema.parse({
      ...step,
      id: `${equipmentType.replace('_', '-')}-${step.id}`,
      equipmentType,
      order: index + 1,
    }),
  );
}
