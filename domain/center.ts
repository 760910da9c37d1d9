import { array, type InferType, number, object } from 'yup';

import { dateField, optionalText, phoneField, problem, requiredText, timeField, zoneField } from './fields';
import { limits } from './limits';
import { WEEK } from './time';

export const usualHours = { days: [1, 2, 3, 4, 5], open: '09:00', close: '18:00' };

export const centerSchema = object({
  name: requiredText(limits.centerName),
  address: optionalText(limits.address),
  phone: phoneField(),
  crisisPhone: phoneField(),
  emergencyPhone: phoneField(),
  days: array(number().required().oneOf(WEEK, problem('weekday')).typeError(problem('weekday')))
    .required(problem('required'))
    .min(1, problem('noDays')),
  open: timeField(),
  close: timeField().test('order', problem('closeBeforeOpen'), (close, { parent }) => {
    const { open } = parent as { open?: string };
    return !open || !close || close > open;
  }),
  timezone: zoneField(),
  holidays: array(dateField()).default([]).max(500, problem('tooMany', 500))
});

export type Center = InferType<typeof centerSchema>;
