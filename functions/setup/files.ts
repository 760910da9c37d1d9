import { readFileSync, statSync } from 'node:fs';

import type { Schema } from 'yup';

import { centerSchema } from '@/domain/center';
import { parseOrExplain } from '@/domain/parse';
import { questionnaireSchema, UNKNOWN_FIELD } from '@/domain/questionnaire';

const LARGEST = 500_000;

const readJson = (path: string): unknown => {
  try {
    if (statSync(path).size > LARGEST) throw new Error(`It is larger than ${LARGEST / 1000} kB.`);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (cause) {
    const causeText = (cause as Error).message.replace(/\s+/g, ' ');
    throw new Error(`${path} can't be read as JSON saved in UTF-8: ${causeText}`, { cause });
  }
};

const reader =
  <T>(schema: Schema<T>) =>
  (path: string) =>
    parseOrExplain(path, schema, readJson(path));

export const readSettingsFile = reader(centerSchema.exact(UNKNOWN_FIELD));
export const readQuestionnaireFile = reader(questionnaireSchema);
