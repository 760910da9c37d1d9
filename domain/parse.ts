import { type Schema, ValidationError } from 'yup';

import { problem as wording } from '../locales/en/problem';
import type { Problem } from './fields';

const explain = ({ path, message, params }: ValidationError) => {
  const cause = message as Problem | string;
  const words = typeof cause === 'string' ? cause : wording[cause.key].replace('{{limit}}', String(cause.limit));
  const found = params?.originalValue;
  const value = found && typeof found !== 'object' ? ` (found ${JSON.stringify(found).slice(0, 60)})` : '';
  return `  ${path || 'the whole'}${value}: ${words}`;
};

/** For operators' input. Returns the cleaned value, or throws an error that lists each field and what is wrong. */
export const parseOrExplain = <T>(subject: string, schema: Schema<T>, value: unknown): T => {
  try {
    return schema.validateSync(value, { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new Error([`${subject} can't be used:`, ...error.inner.map(explain)].join('\n'));
  }
};
