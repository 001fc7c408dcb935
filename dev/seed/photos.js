import { WIRE_COLORS } from '../../server/domain/wiring.js';

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 900;

function createPhoto(id, label, wallColor, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}"
    viewBox="0 0 400 300" font-family="Roboto, Arial, Liberation Sans, sans-serif" font-weight="700"
    text-anchor="middle" stroke-linecap="round">
    <rect width="400" height="300" fill="${wallColor}"/>${shapes}</svg>`;
  return { id, label, width: PHOTO_WIDTH, height: PHOTO_HEIGHT, svg };
}

function drawPanel({ x, y, width, height, color }) {
  const size = `width="${width}" height="${height}" rx="18"`;
  return `<rect x="${x + 3}" y="${y + 5}" ${size} opacity="0.16"/>
    <rect x="${x}" y="${y}" ${size} fill="${color}"/>`;
}

/** @param {Record<string, string>} colorsByTerminal keys of `WIRE_COLORS`, from left to right */
function drawTerminals(colorsByTerminal, { panelColor = '#FFFFFF', textColor = '#111827' } = {}) {
  const pairs = Object.entries(colorsByTerminal);
  const spacing = Math.min(46, 296 / pairs.length);
  const terminals = pairs.map(([terminal, color], index) => {
    const offset = index - (pairs.length - 1) / 2;
    const x = 200 + offset * spacing;
    const cableX = 200 + offset * 10;
    const wire = `d="M${x} 120C${x} 170 ${cableX} 160 ${cableX} 218" fill="none"`;
    return `<path ${wire} stroke="#94A0B0" stroke-width="9"/>
      <path ${wire} stroke="${WIRE_COLORS[color]}" stroke-width="7"/>
      <rect x="${x - 17}" y="90" width="34" height="34" rx="4" fill="#1F2937"/>
      <circle cx="${x}" cy="107" r="9" fill="#CBD5E1"/>
      <path d="M${x - 5} 110l10 -6" stroke="#64748B" stroke-width="2"/>
      <text x="${x}" y="79" font-size="${spacing / 3}" fill="${textColor}">${terminal}</text>`;
  });
  return `${drawPanel({ x: 46, y: 36, width: 308, height: 228, color: panelColor })}
    <rect x="156" y="196" width="88" height="48" rx="12" fill="#334155"/>${terminals.join('')}`;
}

const OLD_THERMOSTAT_COLORS = { panelColor: '#EFE4C8' };
const CONTROL_BOARD_COLORS = { panelColor: '#2F6B4F', textColor: '#FFFFFF' };

const CONVENTIONAL_WIRING = { C: 'blue', R: 'red', Y1: 'yellow', G: 'green', W1: 'white' };
const FIELD_WIRING = { C: 'blue', R: 'red', Y: 'yellow', G: 'green', W: 'white' };
const HEAT_PUMP_WIRING = {
  C: 'blue',
  R: 'red',
  Y1: 'yellow',
  G: 'green',
  'O/B': 'orange',
  AUX: 'white',
};
const HEAT_PUMP_FIELD_WIRING = { ...FIELD_WIRING, O: 'orange' };
const REFRIGERATION_WIRING = {
  L: 'black',
  N: 'white',
  GND: 'green',
  CMP: 'red',
  FAN: 'blue',
  P1: 'gray',
};

const GATEWAY_SHAPES = `
  <path d="M145 125V40M255 125V40" stroke="#1F2937" stroke-width="11"/>
  <path d="M180 200C180 250 130 250 130 305" fill="none" stroke="#1D5FD1" stroke-width="7"/>
  <path d="M225 200C225 250 260 260 260 305" fill="none" stroke="#16181D" stroke-width="5"/>
  ${drawPanel({ x: 110, y: 112, width: 180, height: 100, color: '#FFFFFF' })}
  <text x="200" y="152" font-size="17" fill="#0B4A8A">CORVANE G2</text>
  <circle cx="184" cy="182" r="6" fill="#1E8E3E"/><circle cx="216" cy="182" r="6" fill="#1D5FD1"/>`;

const SENSOR_SHAPES = `
  <rect x="62" y="84" width="96" height="104" rx="4" fill="#D9B382"/>
  <rect x="100" y="84" width="20" height="40" fill="#EBD3B0"/>
  <rect x="262" y="118" width="82" height="70" rx="8" fill="#F8FAFC"/>
  <rect x="258" y="110" width="90" height="14" rx="5" fill="#1E8E3E"/>
  <path d="M40 0V300M360 0V300M40 192H360M40 208H360M40 44H360" stroke="#7C8796" stroke-width="7"/>
  ${drawPanel({ x: 176, y: 150, width: 64, height: 88, color: '#FFFFFF' })}
  <path d="M170 186v28M246 186v28" stroke="#16181D" stroke-width="4"/>
  <circle cx="208" cy="174" r="5" fill="#1E8E3E"/>
  <text x="208" y="214" font-size="18" fill="#0B4A8A">S1</text>`;

const PROBE_SHAPES = `
  ${drawPanel({ x: 40, y: 30, width: 320, height: 180, color: '#E5E9EF' })}
  <path d="M62 120H340" stroke="#9AA5B4" stroke-width="140" stroke-dasharray="3 7" stroke-linecap="butt"/>
  <path d="M58 85H342M58 155H342" stroke="#C98446" stroke-width="7"/>
  <path d="M90 305C90 230 200 270 200 170" fill="none" stroke="#4B5563" stroke-width="6"/>
  <rect x="192" y="104" width="16" height="70" rx="8" fill="#1F2937"/>
  <rect x="182" y="186" width="36" height="24" rx="4" fill="#FFFFFF"/>
  <text x="200" y="204" font-size="15" fill="#111827">P1</text>`;

/** Drawings that stand in for camera photos, as `{ id, label, width, height, svg }`. */
export const SAMPLE_PHOTOS = [
  createPhoto(
    'thermostat-wiring',
    'Thermostat wiring',
    '#D9D2C5',
    drawTerminals(CONVENTIONAL_WIRING),
  ),
  createPhoto(
    'old-wiring',
    'Old thermostat wiring',
    '#C9C2B4',
    drawTerminals(FIELD_WIRING, OLD_THERMOSTAT_COLORS),
  ),
  createPhoto(
    'control-board',
    'Unit control board',
    '#A9B2BD',
    drawTerminals(FIELD_WIRING, CONTROL_BOARD_COLORS),
  ),
  createPhoto(
    'refrigeration-wiring',
    'Refrigeration wiring',
    '#C3CAD3',
    drawTerminals(REFRIGERATION_WIRING),
  ),
  createPhoto(
    'controller-wiring',
    'Controller wiring',
    '#B8C0CA',
    drawTerminals({ '24V': 'red', COM: 'black', 'A+': 'white', 'B-': 'blue', REF: 'green' }),
  ),
  createPhoto('heat-pump-wiring', 'Heat pump wiring', '#D9D2C5', drawTerminals(HEAT_PUMP_WIRING)),
  createPhoto(
    'freezer-wiring',
    'Freezer wiring',
    '#C3CAD3',
    drawTerminals({ ...REFRIGERATION_WIRING, DEF: 'orange', P2: 'gray' }),
  ),
  createPhoto(
    'heat-pump-old-wiring',
    'Old heat pump wiring',
    '#C9C2B4',
    drawTerminals(HEAT_PUMP_FIELD_WIRING, OLD_THERMOSTAT_COLORS),
  ),
  createPhoto(
    'heat-pump-board',
    'Heat pump control board',
    '#A9B2BD',
    drawTerminals(HEAT_PUMP_FIELD_WIRING, CONTROL_BOARD_COLORS),
  ),
  createPhoto('box-probe', 'Box probe', '#C6D3DE', PROBE_SHAPES),
  createPhoto('sensor', 'Sensor on a shelf', '#CFDBE5', SENSOR_SHAPES),
  createPhoto('gateway', 'Mounted gateway', '#D9D2C5', GATEWAY_SHAPES),
  createPhoto(
    'blurred-wiring',
    'Out-of-focus wiring',
    '#C3CAD3',
    `<filter id="blur"><feGaussianBlur stdDeviation="4"/></filter>
    <g filter="url(#blur)">${drawTerminals(REFRIGERATION_WIRING)}</g>`,
  ),
];
