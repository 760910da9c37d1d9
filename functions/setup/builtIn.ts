import { parseOrExplain } from '@/domain/parse';
import { questionnaireSchema } from '@/domain/questionnaire';

import { adhd } from './checkups/adhd';
import { alcohol } from './checkups/alcohol';
import { depression } from './checkups/depression';
import { earlyPsychosis } from './checkups/earlyPsychosis';
import { gad } from './checkups/gad';
import { insomnia } from './checkups/insomnia';
import { panic } from './checkups/panic';
import { ptsd } from './checkups/ptsd';

export const builtInQuestionnaires = [depression, insomnia, panic, gad, ptsd, alcohol, earlyPsychosis, adhd].map(
  (text) => parseOrExplain(`The built-in ${text.type} checkup`, questionnaireSchema, { ...text, official: false })
);

/** A start on self-harm and abuse, which a manager edits in the app. An English entry matches the start of a word. */
export const builtInHeldWords = [
  ...['suicid', 'kill myself', 'kill yourself', 'end my life', 'want to die', 'self-harm', 'cut myself'],
  ...['hurt myself', 'overdos', 'rape', 'abuse', 'hits me', 'beats me'],
  ...['자살', '자해', '죽고 싶', '죽어 버', '성폭', '학대를', '학대당', '폭행']
];
