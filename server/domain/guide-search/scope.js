import { hasTerm } from './coverage.js';
import { isDesignatorTerm } from './designators.js';
import { getEquipmentTerm } from './equipment-names.js';
import { findStatedEquipment } from './passage-equipment.js';
import { getContextTerms } from './passage-terms.js';
import { getEquipmentBySectionId } from './section-equipment.js';
import { extractTerms } from './terms.js';

/**
 * @typedef {object} Scope What a question may be answered from.
 * @property {string|null} stepSectionId
 * @property {string[]} stepTypes The equipment of the step; empty when it is not known.
 * @property {object[]} stepEquipmentSections The sections about that equipment.
 * @property {Map<string, string[]>} equipmentBySectionId
 * @property {{ term: string, equipmentType: string }[]} terminals Those of all wiring steps.
 * @property {string[]} absentTerminals Terminals that the step's equipment has only on another
 *   wiring step, such as W1 on a heat pump's.
 */

const BOOSTS = { stepSection: 2, equipment: 1.3 };

const NO_STEPS = [];
const templateScopesByIndex = new WeakMap();

const hasCommonValue = (first, second) => first.some((value) => second.includes(value));

function getTerminals(step) {
  return (step.terminals ?? [])
    .flatMap(({ id }) => extractTerms(id))
    .map((term) => ({ term, equipmentType: step.equipmentType }));
}

function findAbsentTerminals(step, terminals) {
  const ownTerms = step ? getTerminals(step).map(({ term }) => term) : [];
  if (ownTerms.length === 0) return [];
  return terminals
    .filter(({ equipmentType }) => equipmentType === step.equipmentType)
    .map(({ term }) => term)
    .filter((term) => !ownTerms.includes(term));
}

/** Returns what a guide and a template determine together. It is cached, because it reads both whole. */
function getTemplateScope(guideIndex, steps) {
  const cached = templateScopesByIndex.get(guideIndex) ?? new WeakMap();
  templateScopesByIndex.set(guideIndex, cached);
  if (!cached.has(steps)) {
    const sections = [...guideIndex.sections.values()];
    cached.set(steps, {
      sections,
      equipmentBySectionId: getEquipmentBySectionId(sections, steps),
      terminals: steps.flatMap(getTerminals),
    });
  }
  return cached.get(steps);
}

/** @returns {Scope} */
export function createScope(guideIndex, { steps = NO_STEPS, stepId, ...question }) {
  const { sections, equipmentBySectionId, terminals } = getTemplateScope(guideIndex, steps);
  const step = steps.find(({ id }) => id === stepId);
  const stepSectionId = question.stepSectionId ?? step?.guideSectionId ?? null;
  const equipmentType = question.equipmentType ?? step?.equipmentType;
  const stepTypes = equipmentType
    ? [equipmentType]
    : (equipmentBySectionId.get(stepSectionId) ?? []);
  return {
    stepSectionId,
    stepTypes,
    stepEquipmentSections: sections.filter(({ id }) =>
      hasCommonValue(equipmentBySectionId.get(id), stepTypes),
    ),
    equipmentBySectionId,
    terminals,
    absentTerminals: findAbsentTerminals(step, terminals),
  };
}

/** Returns the equipment types that a passage is about; none when it is general. */
export function getPassageEquipment(scope, query, section, passage) {
  const sectionTypes = scope.equipmentBySectionId.get(section.id);
  if (sectionTypes.length === 1) return sectionTypes;
  const statedTypes = findStatedEquipment(query, passage).filter(
    (type) => sectionTypes.length === 0 || sectionTypes.includes(type),
  );
  if (statedTypes.length > 0) return statedTypes;
  if (sectionTypes.length > 0) return sectionTypes;
  const terminals = scope.terminals.filter(
    ({ term }) => passage.terms.includes(term) && isDesignatorTerm(term),
  );
  return [...new Set(terminals.map(({ equipmentType }) => equipmentType))];
}

/** Returns the factor of a section's score; 0 when it may be neither quoted nor suggested. */
export function getSectionBoost(scope, { namedTypes }, sectionId) {
  const { stepSectionId, stepTypes, equipmentBySectionId } = scope;
  const types = equipmentBySectionId.get(sectionId);
  if (hasCommonValue(types, namedTypes) && !hasCommonValue(types, stepTypes))
    return BOOSTS.equipment;
  if (sectionId === stepSectionId) return BOOSTS.stepSection;
  if (hasCommonValue(types, stepTypes)) return BOOSTS.equipment;
  return stepTypes.length === 0 || types.length === 0 ? 1 : 0;
}

function isAboutAskedEquipment({ stepTypes }, query, passage, types) {
  const { namedTypes } = query;
  if (types.length === 0 || hasCommonValue(types, namedTypes)) return true;
  if (stepTypes.length > 0 && !hasCommonValue(types, stepTypes)) return false;
  // A sensor's passage can answer "how far from the gateway", if it mentions the gateway.
  const nameTerms = namedTypes.map(getEquipmentTerm);
  return query.terms
    .filter(({ term }) => nameTerms.includes(term))
    .every((queryTerm) => hasTerm(getContextTerms(passage), queryTerm));
}

/**
 * Whether a passage outside the step's section describes a terminal that the step lacks. A
 * question that names the terminal, or the section's title, is exempt.
 */
function describesAbsentTerminal({ stepSectionId, absentTerminals }, query, section, passage) {
  const terms = absentTerminals.filter((term) => passage.terms.includes(term));
  return (
    terms.length > 0 &&
    section.id !== stepSectionId &&
    !query.terms.some(({ term }) => terms.includes(term)) &&
    !hasCommonValue(query.bigrams, section.titleBigrams)
  );
}

/** Whether a passage may be quoted. */
export function isPassageInScope(scope, query, section, passage) {
  const types = getPassageEquipment(scope, query, section, passage);
  return (
    isAboutAskedEquipment(scope, query, passage, types) &&
    !describesAbsentTerminal(scope, query, section, passage)
  );
}
