// A chapter is a run of consecutive sections with the same `chapter`.

/** Returns the sections as one array for each chapter. */
export function groupChapters(sections) {
  const chapters = [];
  for (const section of sections) {
    if (chapters.at(-1)?.[0].chapter === section.chapter) chapters.at(-1).push(section);
    else chapters.push([section]);
  }
  return chapters;
}

/** Adds a section at the end of its chapter, or of the guide if the chapter is new. */
export function insertIntoChapter(sections, section) {
  const lastIndex = sections.findLastIndex(({ chapter }) => chapter === section.chapter);
  return sections.toSpliced(lastIndex === -1 ? sections.length : lastIndex + 1, 0, section);
}

/** Replaces the sections that have the id of one of `newSections`, and adds the others. */
export function mergeSections(sections, newSections) {
  const newById = new Map(newSections.map((section) => [section.id, section]));
  const ids = new Set(sections.map(({ id }) => id));
  return newSections
    .filter(({ id }) => !ids.has(id))
    .reduce(
      insertIntoChapter,
      sections.map((section) => newById.get(section.id) ?? section),
    );
}

function swapWithNeighbour(items, index, offset) {
  const neighbour = items[index + offset];
  if (index === -1 || !neighbour) return items;
  return items.with(index, neighbour).with(index + offset, items[index]);
}

/** @param {-1 | 1} offset a section stays within its chapter */
export function moveSection(sections, sectionId, offset) {
  return groupChapters(sections).flatMap((chapter) =>
    swapWithNeighbour(
      chapter,
      chapter.findIndex(({ id }) => id === sectionId),
      offset,
    ),
  );
}

/** Returns the sections of the chapter that contains `sectionId`, or undefined. */
export function findChapter(sections, sectionId) {
  return groupChapters(sections).find((chapter) => chapter.some(({ id }) => id === sectionId));
}

/** @param {-1 | 1} offset moves the chapter that contains `sectionId` */
export function moveChapter(sections, sectionId, offset) {
  const chapters = groupChapters(sections);
  const index = chapters.findIndex((chapter) => chapter.some(({ id }) => id === sectionId));
  return swapWithNeighbour(chapters, index, offset).flat();
}

/** Deletes the chapter that contains `sectionId`. */
export function deleteChapter(sections, sectionId) {
  const members = new Set(findChapter(sections, sectionId));
  return sections.filter((section) => !members.has(section));
}

/** Any one section of a chapter can carry the chapter's equipment. */
export function getChapterEquipment(chapterSections) {
  return chapterSections.find((section) => section.chapterEquipmentTypes)?.chapterEquipmentTypes;
}

/** Sets the name and the optional `equipmentTypes` of the chapter that contains `sectionId`. */
export function updateChapter(sections, sectionId, { chapter, equipmentTypes }) {
  const members = findChapter(sections, sectionId) ?? [];
  return sections.map((section) => {
    if (!members.includes(section)) return section;
    const { chapterEquipmentTypes, ...fields } = section;
    const isCarrier = equipmentTypes && section === members[0];
    return { ...fields, chapter, ...(isCarrier && { chapterEquipmentTypes: equipmentTypes }) };
  });
}

/** Keeps a chapter's equipment when `previous`, which carried it, is edited, moved or deleted. */
export function keepChapterEquipment(sections, previous) {
  const { id, chapter, chapterEquipmentTypes } = previous ?? {};
  if (!chapterEquipmentTypes) return sections;
  const members = sections.filter((section) => section.chapter === chapter);
  const carrier = members.find((section) => section.id === id) ?? members[0];
  return sections.map((section) =>
    section === carrier ? { ...section, chapterEquipmentTypes } : section,
  );
}
