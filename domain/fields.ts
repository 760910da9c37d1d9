import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { string } from 'yup';

import type { en } from '../locales/en';
import { limits } from './limits';
import { lengthOf, tidy } from './text';

dayjs.extend(customParseFormat);

/** What is wrong with a field, as a key into the locales, so that one schema serves every language. */
export type Problem = { key: keyof typeof en.problem; limit?: number };

export const problem = (key: Problem['key'], limit?: number): Problem => ({ key, limit });

const typed = (read: (text: string) => string) =>
  string()
    .typeError(problem('text'))
    .transform((value: unknown) => (typeof value === 'string' ? read(value) : value));

/** Full-width digits, odd dashes and repeated spaces, as keyboards and pasted text bring them. */
const plain = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

export const optionalText = (max: number) =>
  typed(tidy)
    .default('')
    .test('max', problem('tooLong', max), (text) => lengthOf(text) <= max);

export const requiredText = (max: number, min = 1) =>
  optionalText(max).test(
    'min',
    min > 1 ? problem('tooShort', min) : problem('required'),
    (text) => lengthOf(text) >= min
  );

/** A document's id. No slash, so it can never name another path. */
export const idField = () =>
  string()
    .required()
    .matches(/^[\w-]{1,128}$/);

export const emailField = () =>
  typed((text) => plain(text).toLowerCase())
    .required(problem('required'))
    .max(limits.email, problem('email'))
    .email(problem('email'));

export const passwordField = () => string().required(problem('required'));

export const newPasswordField = () =>
  passwordField()
    .min(limits.passwordMin, problem('tooShort', limits.passwordMin))
    .max(limits.passwordMax, problem('tooLong', limits.passwordMax));

export const digitsOf = (text: string) => plain(text).replace(/\D/g, '');

/** Kept as typed. Anything that would make the dialled digits differ from the shown ones is refused. */
export const phoneField = () =>
  typed(plain)
    .required(problem('required'))
    .matches(/^\+?(?!.*\(0\))(?:[ ().-]*\d){3,15}\)?$/, { message: problem('phone'), excludeEmptyString: true });

export const dialable = (phone: string) => phone.replace(/[^\d+]/g, '');

const respell = (text: string, spellings: string[], format: string) => {
  const parsed = dayjs(text, spellings, 'en', true);
  return parsed.isValid() ? parsed.format(format) : undefined;
};

const DATE_SPELLINGS = ['YYYY M D', 'YYYYMMDD', 'D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY'];
const EITHER_ORDER = ['D M YYYY', 'M D YYYY'];

const readingsOfDate = (text: string) => {
  const words = plain(text)
    .replace(/[T ]00:00(:00)?(\.0+)?Z?$/, '')
    .replace(/(\d)(st|nd|rd|th)\b/gi, '$1')
    .split(/[ ,./년월일-]+/)
    .map((word) => word.replace(/^0(?=\d$)/, '').toLowerCase())
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .trim();
  const readings = [...DATE_SPELLINGS, ...EITHER_ORDER].map((spelling) => respell(words, [spelling], 'YYYY-MM-DD'));
  return [...new Set(readings.filter((date) => date !== undefined))];
};

/** Takes any spelling that can mean only one day: 2027-03-01, 2027. 3. 1., 1 March 2027, but not 01/03/2027. */
export const dateField = () =>
  typed((text) => {
    const [date, other] = readingsOfDate(text);
    return date && !other ? date : text.trim();
  })
    .required(problem('required'))
    .test('date', problem('date'), (text) => !text || readingsOfDate(text).length > 0)
    .test('order', problem('dateOrder'), (text) => !text || readingsOfDate(text).length < 2);

const TIME_SPELLINGS = ['H:mm', 'H:mm:[00]', 'H.mm', 'Hmm', 'h:mma', 'h:mm:[00]a', 'ha'];

export const timeField = () =>
  typed((text) => {
    const compact = plain(text).toLowerCase().replace(/ /g, '');
    return respell(compact.replace(/^0(?=\d\D)/, ''), [...TIME_SPELLINGS, 'HHmm'], 'HH:mm') ?? compact;
  })
    .required(problem('required'))
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: problem('time'), excludeEmptyString: true });

const zoneNamed = (name: string) => {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
};

export const zoneField = () =>
  typed((text) => zoneNamed(plain(text).replace(/ /g, '_')) ?? text.trim())
    .required(problem('required'))
    .test('zone', problem('zone'), (name) => !name || zoneNamed(name) !== undefined);
