import { formatPickedDate, toPickerDates } from './pickerDates';

test.each([
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '23:59'],
])('the %s %s survives a round trip', (mode, value) => {
  expect(formatPickedDate(mode, toPickerDates({ mode, value }).value)).toBe(value);
});

test.each([
  ['2027-01-01', '2027-01-08'],
  ['2027-02-01', '2027-01-20'],
])('clamps %s to %s', (value, expected) => {
  const dates = toPickerDates({
    mode: 'date',
    value,
    minimum: '2027-01-08',
    maximum: '2027-01-20',
  });
  expect(formatPickedDate('date', dates.value)).toBe(expected);
});

test('date bounds cover the whole first and last day', () => {
  const day = '2027-01-08';
  expect(toPickerDates({ mode: 'date', value: day, minimum: day, maximum: day })).toMatchObject({
    minimumDate: new Date(2027, 0, 8, 0, 0),
    maximumDate: new Date(2027, 0, 8, 23, 59),
  });
});
