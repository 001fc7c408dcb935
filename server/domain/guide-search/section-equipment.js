import { EQUIPMENT_TYPES } from '../equipment.js';

/** A section that steps of this many equipment types link to is general. */
const MIN_GENERAL_TYPE_COUNT = Math.ceil(EQUIPMENT_TYPES.length / 2);
const MIN_MENTION_COUNT = 2;

const getUnique = (values) => [...new Set(values)];

function addValues(valuesByKey, key, values) {
  valuesByKey.set(key, getUnique([...(valuesByKey.get(key) ?? []), ...values]));
}

/** A note step is skipped, because it links to general advice as often as to its equipment's. */
function getLinkedTypesBySectionId(steps) {
  const typesBySectionId = new Map();
  for (const step of steps.filter(({ kind }) => kind !== 'note')) {
    for (const { guideSectionId } of [step, ...(step.wiringRules ?? [])]) {
      addValues(typesBySectionId, guideSectionId, [step.equipmentType]);
    }
  }
  return typesBySectionId;
}

/** Returns the one type that several passages name, if no passage names another. */
function findBodyTypes({ passages }) {
  const types = passages.flatMap(({ sentences }) =>
    getUnique(sentences.flatMap(({ equipmentTypes }) => equipmentTypes)),
  );
  return types.length >= MIN_MENTION_COUNT && getUnique(types).length === 1 ? [types[0]] : [];
}

function inferTypes(section, linkedTypes, chapterLinkedTypes) {
  if (linkedTypes.length >= MIN_GENERAL_TYPE_COUNT) return [];
  const candidates = [
    linkedTypes,
    section.chapterTypes,
    chapterLinkedTypes.length === 1 ? chapterLinkedTypes : [],
    section.titleTypes,
    findBodyTypes(section),
  ];
  const types = candidates.find((candidate) => candidate.length > 0) ?? [];
  // One step may link to a section that has a table for each kind of equipment.
  const labels = section.passages
    .map(({ labelTypes }) => labelTypes)
    .filter(({ length }) => length === 1);
  const labelTypes = getUnique(labels.flat());
  const coversSeveral = labelTypes.length > 1 && types.some((type) => labelTypes.includes(type));
  return coversSeveral ? getUnique([...types, ...labelTypes]) : types;
}

/**
 * Returns the equipment types of each section, by id; none for a general section. The author's
 * mark comes first, then the steps that link to the section, its chapter, its title and its text.
 * @param {object[]} sections Indexed sections.
 * @param {object[]} steps Template steps of all equipment types.
 */
export function getEquipmentBySectionId(sections, steps) {
  const typesBySectionId = getLinkedTypesBySectionId(steps);
  const getLinkedTypes = ({ id }) => typesBySectionId.get(id) ?? [];
  const typesByChapter = new Map();
  for (const section of sections)
    addValues(typesByChapter, section.chapter, getLinkedTypes(section));

  return new Map(
    sections.map((section) => [
      section.id,
      section.markedTypes ??
        inferTypes(section, getLinkedTypes(section), typesByChapter.get(section.chapter)),
    ]),
  );
}
