import * as en from './en';
import { formatDay, formatDuration, formatStandardScore } from './format';
import { i18n } from './index';
import * as ja from './ja';

function listPlaceholders(catalogue, path = '') {
  return Object.entries(catalogue).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listPlaceholders(value, `${path}${key}.`);
    return key.endsWith('_one')
      ? []
      : (value.match(/{{\w+}}/g) ?? []).map((name) => `${path}${key} ${name}`);
  });
}

test.each([
  ['en', 0, '0 min'],
  ['en', 120, '2 h'],
  ['en', 145, '2 h 25 min'],
  ['ja', 145, '2時間25分'],
])('in %s, %i minutes read %s', async (language, minutes, expected) => {
  await i18n.changeLanguage(language);
  expect(formatDuration(minutes)).toBe(expected);
});

test('a Japanese date has its weekday in full-width brackets', async () => {
  await i18n.changeLanguage('ja');
  expect(formatDay('2027-01-07', 'weekdayMonthDay')).toBe('1月7日（木）');
});

test('a standard score is never rounded', () => {
  expect([58, 59.96].map(formatStandardScore)).toEqual(['58.0', '59.96']);
});

test('every English placeholder is also in the Japanese string', () => {
  expect(listPlaceholders(ja)).toEqual(expect.arrayContaining(listPlaceholders(en)));
});
