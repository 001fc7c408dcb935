const splitWords = (text) => text.trim().split(/\s+/);

/** Function words and conversational filler. They are neither indexed nor searched. */
export const STOP_WORDS = splitWords(`
  a about actually after again all also am an and another any anybody anyone anything anyway are as
  at be because been before being both but by can could did do does doing done dont each either else
  even ever every exactly for from further get gets getting got gonna gotta guys had has have having
  he hello her here hey hi him his how i idk if im in into is it its itself ive just kindly let lets
  many may me might mine much must my myself now of oh ok okay on once one ones onto or other our
  own per please pls plz quick really shall she should so some somebody someone something still such
  than thank thanks that thats the their them then there theres these they thing things this those
  thru through to too u um until upon ur us very via vs was we were what whats when whenever where
  wheres whether which while who whom why will with would yeah yes yet you your
`);

/**
 * Everyday words that say little about a question's subject. A guide's own term frequencies
 * cannot show that: a short guide lacks most English words, common or not.
 */
export const GENERIC_WORDS = splitWords(`
  able acceptable allow allowed already always appear available away back bad best better big bring
  call case cause change check choose come correct correctly deal define describe detail different
  down enough expect explain far feature find fine first fix function give go goes good guide handle
  happen help hook idea info information instead issue job keep kind know land last leave less like
  list little long look lot make matter mean meant method more most need new next no normal not off
  often only option out over perform pick possible problem procedure process proper properly provide
  purpose put question read ready recommend require right run safe same say see seem select set show
  sit solve sort spec start stay step suppose sure take tell think time today try turn two type
  typical under understand up use usual usually view want way well without work wrong
`);

/**
 * Trade slang, abbreviations and spelling variants, keyed by the word that replaces them in both
 * the guide and the question. Only true equivalents belong here.
 */
export const WORD_VARIANTS = {
  thermostat: ['tstat', 'tstats', 'stat', 'stats', 'thermo'],
  temperature: ['temp', 'temps'],
  transformer: ['xfmr', 'xformer', 'tranny'],
  compressor: ['comp'],
  condenser: ['cond'],
  evaporator: ['evap'],
  controller: ['ctrl', 'ctlr'],
  gateway: ['gw'],
  battery: ['batt', 'batts'],
  auxiliary: ['aux'],
  emergency: ['emer', 'emerg'],
  refrigerant: ['freon'],
  refrigerator: ['fridge', 'fridges'],
  ground: ['gnd', 'earth'],
  reversing: ['rev'],
  differential: ['diff', 'hysteresis'],
  maximum: ['max'],
  minimum: ['min'],
  gauge: ['awg', 'ga', 'guage'],
  volt: ['voltage', 'voltages', 'vac', 'vdc'],
  photo: ['pic', 'pics', 'photograph', 'photographs'],
  serial: ['sn'],
  password: ['pw', 'pwd', 'passcode'],
  configure: ['config'],
  specification: ['specs'],
  manager: ['mgr'],
  restart: ['reboot', 'reboots', 'rebooting', 'rebooted'],
  blink: ['flash', 'flashes', 'flashing', 'flashed'],
  color: ['colour', 'colours', 'coloured'],
  gray: ['grey'],
  center: ['centre'],
  meter: ['metre', 'metres'],
  feet: ['foot', 'ft'],
  error: ['err'],
  not: ['cannot', 'cant', 'wont', 'doesnt', 'isnt', 'didnt', 'arent', 'wouldnt', 'hasnt'],
};

/**
 * Words that can stand for each other. A question's word matches a related word of the guide at a
 * reduced score.
 */
export const RELATED_WORDS = [
  'install mount fit hang place position locate location',
  'connect hook attach plug join link pair',
  'remove delete erase clear uninstall',
  'replace swap change',
  'change adjust modify edit configure',
  'enable activate',
  'disable deactivate',
  'update upgrade',
  'check test verify confirm',
  'error fault alarm code',
  'fail failure fault error',
  'blank dead dark',
  'screen display',
  'light led indicator lamp',
  'wire cable conductor lead',
  'sensor probe',
  'fan blower',
  'photo picture image',
  'label sticker nameplate tag',
  'distance far range',
  'length long',
  'height high',
  'size gauge',
  'maximum limit longest',
  'gap clearance space',
  'torque tight tighten',
  'ice frost frozen',
  'weak poor low',
  'sound audio',
  'cooler refrigerator',
  'internet network online',
  'signature sign',
  'jumper bridge link',
  'splice extend',
  'offset calibrate',
  'reject refuse',
  'search find',
].map(splitWords);

/** Words that are spelled correctly whether or not a guide contains them. */
export const COMMON_WORDS = [
  ...STOP_WORDS,
  ...GENERIC_WORDS,
  ...RELATED_WORDS.flat(),
  ...Object.entries(WORD_VARIANTS).flat(2),
];
