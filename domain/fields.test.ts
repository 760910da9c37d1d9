import { codeSchema } from './account';
import { dateField, dialable, emailField, phoneField, timeField, zoneField } from './fields';

const SCHEMAS = {
  date: dateField(),
  time: timeField(),
  phone: phoneField(),
  zone: zoneField(),
  email: emailField(),
  code: codeSchema.fields.code
};

test.each([
  ['date', ' 2027-03-01 ', '2027-03-01'],
  ['date', '2027. 3. 1.', '2027-03-01'],
  ['date', '2027년 3월 1일', '2027-03-01'],
  ['date', '1st MARCH 2027', '2027-03-01'],
  ['date', '25/12/2027', '2027-12-25'],
  ['time', '9:00', '09:00'],
  ['time', '6 PM', '18:00'],
  ['time', '0930', '09:30'],
  ['phone', ' (02) ０００–0123 ', '(02) 000-0123'],
  ['zone', ' asia/seoul', 'Asia/Seoul'],
  ['email', ' Me@Example.com ', 'me@example.com'],
  ['code', '123 456', '123456']
])('%s %j is normalized to %j', (fieldName, input, expected) => {
  expect(SCHEMAS[fieldName].validateSync(input)).toBe(expected);
});

test.each([
  ['date', '01/03/2027', 'dateOrder'],
  ['date', '2027-02-30', 'date'],
  ['time', '25:00', 'time'],
  ['phone', '02-000-0123 ext. 4', 'phone'],
  ['phone', '+82 (0)2 000 0123', 'phone'],
  ['zone', 'Seoul', 'zone'],
  ['email', 'me@', 'email'],
  ['code', '12345', 'code']
])('%s %j is rejected with the %s error', async (fieldName, input, key) => {
  await expect(SCHEMAS[fieldName].validate(input)).rejects.toMatchObject({ errors: [{ key }] });
});

test('dialable keeps the plus sign and digits only', () => {
  expect(dialable('+82 (2) 000-0123')).toBe('+8220000123');
});
