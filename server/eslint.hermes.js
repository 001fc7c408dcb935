// Node and Chromium have these features, so tests pass on code that throws on a phone. The app's
// ESLint configuration imports this file too.

const ITERATOR_HELPERS = 'drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray';
const ITERATOR_SOURCES = 'entries|keys|matchAll|values';
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Options for `no-restricted-properties`. */
export const HERMES_RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: 'Hermes lacks it. Use [...array].sort().' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
  { object: 'Iterator', message: 'Hermes lacks iterator helpers.' },
  ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes lacks it.',
  })),
];

/** Options for `no-restricted-syntax`. It matches a direct call, such as `map.values().filter()`. */
export const HERMES_RESTRICTED_SYNTAX = [
  {
    selector: [
      `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/]`,
      `[object.callee.property.name=/^(${ITERATOR_SOURCES})$/]`,
      "[object.callee.object.name!='Object']",
    ].join(''),
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
  },
];
