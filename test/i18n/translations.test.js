import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { API_ERRORS } from '../../server/src/infrastructure/errors.js';

import en from '@i18n/locales/en';
import es from '@i18n/locales/es';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(one|other)$/;
/** These namespaces are looked up by error code, so no source names their keys. */
const ERROR_KEY = /^(errors|serverErrors):/;

function flattenTexts(value, key) {
  if (typeof value === 'string' || Array.isArray(value)) return [[key, String(value)]];
  const separator = key.endsWith(':') ? '' : '.';
  return Object.entries(value).flatMap(([name, child]) =>
    flattenTexts(child, key + separator + name),
  );
}

/** Returns a language's texts by `namespace:key`. */
function listTexts(namespaces) {
  return new Map(
    Object.entries(namespaces).flatMap(([name, texts]) => flattenTexts(texts, `${name}:`)),
  );
}

/** Matches the keys that a `t` call can produce, with any text in place of each `${…}`. */
function createKeyMatcher(keyLiteral, namespace) {
  const keyPattern = keyLiteral
    .split(/\$\{[^}]+\}/)
    .map((part) => part.replaceAll('.', '\\.'))
    .join('\\w+');
  const prefix = /^\w+:/.test(keyLiteral) ? '' : `${namespace ?? '\\w+'}:`;
  return new RegExp(`^${prefix}${keyPattern}(_one|_other|\\..+)?$`);
}

function listKeyUsages() {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => /\.jsx?$/.test(fileName) && !fileName.endsWith('useErrorMessage.js'))
    .flatMap((fileName) => {
      const source = readFileSync(path.join(sourceDirectory, fileName), 'utf8');
      const namespace = /useTranslation\('(\w+)'\)/.exec(source)?.[1];
      return [...source.matchAll(/\bt\(\s*(['`])(.+?)\1/g)].map(([, , keyLiteral]) => ({
        description: `${fileName}: ${keyLiteral}`,
        matcher: createKeyMatcher(keyLiteral, namespace),
      }));
    });
}

const listPlaceholders = (text) => [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name).sort();

const englishTexts = listTexts(en);
const spanishTexts = listTexts(es);
const englishKeys = [...englishTexts.keys()];
const keyUsages = listKeyUsages();

test('English has every key that the source uses', () => {
  const missing = keyUsages.filter(({ matcher }) => !englishKeys.some((key) => matcher.test(key)));

  expect(missing.map(({ description }) => description)).toEqual([]);
});

test('the source uses every English key', () => {
  const unusedKeys = englishKeys.filter(
    (key) => !ERROR_KEY.test(key) && !keyUsages.some(({ matcher }) => matcher.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('Spanish has the same keys as English', () => {
  const spanishKeys = [...spanishTexts.keys()].filter((key) => !key.startsWith('serverErrors:'));

  expect(spanishKeys.sort()).toEqual([...englishKeys].sort());
});

test('each Spanish text has the placeholders of its English text', () => {
  const differingKeys = englishKeys.filter(
    (key) =>
      String(listPlaceholders(englishTexts.get(key))) !==
      String(listPlaceholders(spanishTexts.get(key) ?? '')),
  );

  expect(differingKeys).toEqual([]);
});

test('each plural has both forms', () => {
  const incompleteKeys = englishKeys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .filter(
      (key) =>
        !['_one', '_other'].every((suffix) => englishTexts.has(key.replace(PLURAL_SUFFIX, suffix))),
    );

  expect(incompleteKeys).toEqual([]);
});

test("Spanish translates every code in the server's error catalogue", () => {
  const codes = Object.keys(API_ERRORS);

  expect(codes).toContain('serial_unknown');
  expect(codes.filter((code) => !(code in es.errors || code in es.serverErrors))).toEqual([]);
});
