import type { Profile } from '@/domain/account';
import type { Mood } from '@/domain/diary';
import { doseBook, dosesIn, dueAt } from '@/domain/doses';
import { applyInput, type MedicationInput } from '@/domain/medication';
import type { CheckupType, Questionnaire } from '@/domain/questionnaire';
import { newId } from '@/domain/records';
import { type CheckupResult, scoreCheckup } from '@/domain/scoring';
import { dateAt, DAY, lastDays, WEEK } from '@/domain/time';
import { builtInQuestionnaires } from '@/functions/setup/builtIn';

import { makeRecords } from './making';

const ENTRIES: [daysAgo: number, mood: Mood, body: string][] = [
  [1, 4, '<div>Walked home along the stream instead of taking the bus.</div><div>Cold hands, <b>clear head</b>.</div>'],
  [2, 3, 'An ordinary day, and I’m starting to like those.'],
  [3, 2, 'Awake at three again, going over the meeting.'],
  [4, 3, ''],
  [5, 5, 'Made dumplings with Mum. We laughed until the filling ran out.'],
  [8, 4, 'Said no to an extra shift, and nothing bad happened.'],
  [9, 3, 'Tired, but I ate three meals.'],
  [10, 2, 'Cancelled on Sora and felt bad all evening.'],
  [11, 1, 'Didn’t get up until two. Writing this is today’s one thing.'],
  [12, 2, ''],
  [16, 3, 'First visit to the center. Less frightening than the waiting room in my head.'],
  [17, 2, 'Everything took twice as long.'],
  [22, 2, 'I think I should talk to someone.']
];

const daysAgo = (days: number) => Date.now() - days * DAY;

export const resultOf = (type: CheckupType, answers: number[], at: number): [string, CheckupResult] => {
  const questionnaire = { ...builtInQuestionnaires.find((each) => each.type === type), version: 1 } as Questionnaire;
  return [newId(at), scoreCheckup(questionnaire, answers, at) as CheckupResult];
};

/** Medicines begun some days ago, with every past dose taken but each eleventh. */
export const makeMedicines = async (person: Profile, days: number, inputs: Partial<MedicationInput>[]) => {
  const usual = {
    name: '',
    strength: '',
    dose: '1 tablet',
    form: 'tablet',
    asNeeded: false,
    notes: '',
    remindersOn: true,
    endDate: null
  } as const;
  const schedule = { times: ['08:00'], weekdays: WEEK, startDate: dateAt(daysAgo(days)) };
  const medicines = inputs.map((input) => ({
    id: newId(daysAgo(days)),
    ...applyInput(undefined, { ...usual, ...schedule, ...input }, daysAgo(days))
  }));
  const taken = dosesIn(doseBook(medicines, []), lastDays(days + 1, dateAt(Date.now()))).filter(
    ({ slot }, index) => dueAt(slot) < Date.now() && index % 11 !== 10
  );

  await makeRecords(
    person,
    'medications',
    medicines.map(({ id, ...medication }) => [id, medication])
  );
  await makeRecords(
    person,
    'doseLogs',
    taken.map(({ id, medicine, slot }) => [
      id,
      { medicationId: medicine.id, scheduledAt: slot, status: 'taken', loggedAt: dueAt(slot) }
    ])
  );
};

export const makeOwnRecords = (person: Profile) =>
  Promise.all([
    makeRecords(
      person,
      'diary',
      ENTRIES.map(([days, mood, body]) => [
        newId(daysAgo(days)),
        { date: dateAt(daysAgo(days)), mood, body, createdAt: daysAgo(days) }
      ])
    ),
    makeRecords(person, 'results', [
      resultOf('depression', [2, 2, 3, 2, 2, 2, 2, 1, 0], daysAgo(28)),
      resultOf('gad', [2, 2, 1, 2, 1, 1, 1], daysAgo(20)),
      resultOf('depression', [2, 2, 2, 2, 1, 2, 2, 1, 0], daysAgo(15)),
      resultOf('depression', [1, 1, 2, 1, 1, 1, 1, 0, 0], daysAgo(2))
    ]),
    makeMedicines(person, 24, [
      { name: 'Sertraline', strength: '50 mg', notes: 'With breakfast' },
      { name: 'Trazodone', strength: '25 mg', times: ['22:00'] }
    ]),
    makeRecords(person, 'safetyPlan', [
      ['signs', { text: 'I stop answering messages.\nI skip meals.', contacts: [] }],
      ['alone', { text: 'A warm shower, then the stream path.', contacts: [] }],
      ['people', { text: '', contacts: [{ name: 'Sora', phone: '010-0000-0117' }] }]
    ])
  ]);
