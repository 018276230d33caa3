import { LANGUAGES, type Language } from '../domain/languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Omits `count`, which a singular or dual form may spell as a word. */
function getPlaceholders(message: string): string[] {
  const names = Array.from(message.matchAll(/{{\s*(\w+)/g), ([, name = '']) => name);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const englishMessages = new Map(flattenMessages(resources.en));

function getExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishMessages.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key) && !key.endsWith('_zero')
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

describe.each(LANGUAGES)('the %s translation', (language) => {
  const messages = flattenMessages(resources[language]);

  test('has every key, in each plural form of the language', () => {
    expect(messages.map(([key]) => key).sort()).toEqual(getExpectedKeys(language));
  });

  test('has the placeholders of the English messages', () => {
    const mismatchedMessages = messages.filter(([key, message]) => {
      const englishMessage =
        englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return getPlaceholders(message).join() !== getPlaceholders(englishMessage).join();
    });
    expect(mismatchedMessages).toEqual([]);
  });

  test('has no empty message', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});
