import { en } from './en/namespaces';
import { sk } from './sk/namespaces';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((placeholder) => placeholder !== '{{count}}').sort();
}

function getRequiredKeys(keys, pluralForms) {
  const requiredKeys = keys.flatMap((key) =>
    PLURAL_SUFFIX.test(key) ? pluralForms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : [key],
  );
  return [...new Set(requiredKeys)].sort();
}

const englishTexts = new Map(flattenTexts(en));
const slovakTexts = new Map(flattenTexts(sk));

it('has a Slovak text, in all four plural forms, for every English key', () => {
  const requiredKeys = getRequiredKeys([...englishTexts.keys()], ['one', 'few', 'many', 'other']);

  expect([...slovakTexts.keys()].sort()).toEqual(requiredKeys);
});

it('has an English text, in both plural forms, for every Slovak key', () => {
  const requiredKeys = getRequiredKeys([...slovakTexts.keys()], ['one', 'other']);

  expect([...englishTexts.keys()].sort()).toEqual(requiredKeys);
});

it('uses the same placeholders in both languages', () => {
  const mismatches = [...slovakTexts].filter(([key, text]) => {
    const englishText = englishTexts.get(key.replace(/_(few|many)$/, '_other')) ?? '';
    return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
  });

  expect(mismatches).toEqual([]);
});

it('has no empty text', () => {
  expect([...englishTexts, ...slovakTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
});
