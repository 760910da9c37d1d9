import { useMemo, useState } from 'react';

import { watchQuestionnaires, watchSharedResults } from '@/api/checkups';
import { type CheckupType, checkupTypes, isScorable, type Questionnaire } from '@/domain/questionnaire';
import { newId } from '@/domain/records';
import { type Answers, askedItems, latestFirst, scoreCheckup } from '@/domain/scoring';
import { sortedBy } from '@/utils/lists';

import { useAction } from './useAction';
import { useLive } from './useLive';
import { useDraft, useNote } from './useNotes';
import { useRecords } from './useRecords';
import { useAccount, useServices } from './useRuntime';
import { useWords } from './useWords';

const MOST_SHARED = 400;

type Progress = { version: number; answers: Answers; at: number };

const progressKey = (type: CheckupType) => `draft/checkup/${type}`;

export const useQuestionnaires = () => {
  const remote = useLive(['questionnaires'], watchQuestionnaires(), { keep: 'private' });
  const data = useMemo(
    () => remote.data && sortedBy(remote.data.filter(isScorable), ({ type }) => checkupTypes.indexOf(type)),
    [remote.data]
  );
  return { ...remote, data };
};

/** Finds a checkup's questionnaire and title. A result still shows if its questionnaire isn't at hand. */
export const useCheckupLookup = () => {
  const { data } = useQuestionnaires();
  const { t, own } = useWords();
  return (type: CheckupType) => {
    const questionnaire = data?.find((each) => each.type === type);
    return { questionnaire, title: questionnaire ? own(questionnaire.title) : t('tabs.Checkup') };
  };
};

export const useResults = () => {
  const results = useRecords('results');
  return useMemo(() => latestFirst(results), [results]);
};

export const useResultRemoval = (onDone: () => void) => {
  const { records } = useAccount();
  return useAction((id: string) => records.remove('results', [id]), { onDone }).run;
};

export const useSharedResults = (memberId: string) => {
  const remote = useLive(['sharedResults', memberId], watchSharedResults(memberId, MOST_SHARED));
  return { ...remote, data: remote.data?.map(({ id, content }) => ({ ...content, id })) };
};

export const useIsUnderWay = ({ type, version }: Questionnaire) =>
  useNote<Progress>(progressKey(type))?.version === version;

/** One run through a questionnaire. It resumes where it was left, also after a restart. */
export const useCheckupRun = (questionnaire: Questionnaire, onResult: (id: string) => void) => {
  const { type, version, items } = questionnaire;
  const { records } = useAccount();
  const { pulse } = useServices();
  const draft = useDraft<Progress>(progressKey(type));
  const [kept, setKept] = useState(draft.found);
  // One id for the whole run, so a double tap can only save the same result twice.
  const [id] = useState(() => newId(Date.now()));

  // Answers to another edition may not mean the same.
  const progress = kept?.version === version ? kept : { version, answers: {}, at: 0 };
  const { answers, at } = progress;
  const asked = askedItems(items, answers);
  const position = asked.indexOf(at);

  const update = (next: Progress | undefined) => {
    setKept(next);
    draft.keep(next);
  };
  const step = (to: number | undefined) => (to === undefined ? undefined : () => update({ ...progress, at: to }));

  const submit = useAction(async () => {
    const result = scoreCheckup(questionnaire, answers, Date.now());
    if (!result) return;
    await records.save('results', id, result);
    draft.close();
    onResult(id);
  });

  const counted = asked.filter((index) => !items[index]?.unscored);
  return {
    at,
    item: items[at],
    number: counted.indexOf(at) + 1,
    count: counted.length,
    answer: answers[at],
    outcome: scoreCheckup(questionnaire, answers, 0),
    choose: (value: number) => {
      pulse();
      update({ ...progress, answers: { ...answers, [at]: value } });
    },
    back: step(asked[position - 1]),
    next: step(asked[position + 1]),
    restart: () => update(undefined),
    cannotSave: draft.failure !== undefined,
    submit
  };
};
