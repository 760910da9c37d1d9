import { boolean, type InferType, object, string } from 'yup';

import { phoneField } from './fields';

export const bestTimes = ['any', 'morning', 'afternoon'] as const;

/** It has no free text on purpose: it must not become a second chat that nobody watches. */
export const callbackSchema = object({
  phone: phoneField(),
  bestTime: string().required().oneOf(bestTimes),
  voicemail: boolean().required()
});
export type CallbackInput = InferType<typeof callbackSchema>;

export const callOutcomes = ['tried', 'done'] as const;
export type CallOutcome = (typeof callOutcomes)[number];

/** `callbacks/{uid}`: a person's latest request. */
export type Callback = CallbackInput & {
  id: string;
  displayName: string;
  status: 'waiting' | CallOutcome;
  requestedAt: number;
};
