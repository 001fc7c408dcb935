import { extractTerms, getTerm } from './terms.js';

/** The word by which a guide or a question names each equipment type. */
export const EQUIPMENT_WORDS = {
  gateway: 'gateway',
  controller: 'controller',
  thermostat: 'thermostat',
  refrigeration_unit: 'refrigeration',
  temp_sensor: 'sensor',
};

const TYPES_BY_TERM = new Map(
  Object.entries(EQUIPMENT_WORDS).map(([type, word]) => [getTerm(word), type]),
);

/** Terms that may accompany a name in a table cell, as in "Refrigeration unit". */
const NAME_QUALIFIERS = extractTerms('unit temperature wireless');

export function isEquipmentTerm(term) {
  return TYPES_BY_TERM.has(term);
}

export function getEquipmentTerm(equipmentType) {
  return getTerm(EQUIPMENT_WORDS[equipmentType] ?? equipmentType);
}

/**
 * Reads passages such as "Device: Thermostat, Model: T40".
 * @returns {Map<string, string>} The equipment word of each model name.
 */
export function findModels(passages) {
  const equipmentByModel = new Map();
  for (const { terms } of passages) {
    const model = terms.find(
      (term, index) => terms[index - 1] === 'model' && /^[a-z]+\d/.test(term),
    );
    const name = terms.find((term) => TYPES_BY_TERM.has(term));
    if (model && name) equipmentByModel.set(model, EQUIPMENT_WORDS[TYPES_BY_TERM.get(name)]);
  }
  return equipmentByModel;
}

/** Returns the equipment types that `terms` name, by word or by model. */
export function findEquipmentTypes(terms, equipmentByModel) {
  const types = terms.map((term) =>
    TYPES_BY_TERM.get(equipmentByModel.has(term) ? getTerm(equipmentByModel.get(term)) : term),
  );
  // "Refrigeration controller" names one type.
  return [
    ...new Set(types.filter((type, index) => type && types[index - 1] !== 'refrigeration_unit')),
  ];
}

/** Returns the equipment types of a table cell that contains nothing but their names. */
export function parseEquipmentCell(cell, equipmentByModel) {
  const terms = extractTerms(cell).filter((term) => !NAME_QUALIFIERS.includes(term));
  const isName = (term) => TYPES_BY_TERM.has(term) || equipmentByModel.has(term);
  const types = terms.flatMap((term) => findEquipmentTypes([term], equipmentByModel));
  return terms.every(isName) ? [...new Set(types)] : [];
}
