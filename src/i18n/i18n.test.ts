import { i18n } from './i18n';
import { resolveLanguage } from './resolveLanguage';

test.each([
  ['en', 'Tom & <Jerry>', 'Remove Tom & <Jerry>'],
  ['en', '$t(appName) {{name}}', 'Remove $t(appName) {{name}}'],
  ['en', 'גינה!', 'Remove \u2068גינה!\u2069'],
  ['he', 'Launch!', 'הסרת \u2068Launch!\u2069'],
])(
  'in %s the interpolated text "%s" keeps its characters and direction',
  async (language, name, expectedMessage) => {
    await i18n.changeLanguage(language);
    expect(i18n.t('actions.removeNamed', { name })).toBe(expectedMessage);
  },
);

test.each([
  [['fr', 'ja', 'en'], 'ja'],
  [['es-MX'], 'es'],
  [['iw'], 'he'],
  [['fr'], 'en'],
  [[], 'en'],
])('the language codes %j resolve to %s', (languageCodes, expectedLanguage) => {
  expect(resolveLanguage(languageCodes)).toBe(expectedLanguage);
});
