import { View } from 'react-native';

import { Button, Inline, RoundButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/menu';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Questionnaire } from '@/domain/questionnaire';
import { useCheckupRun } from '@/hooks/useCheckups';
import { useWords } from '@/hooks/useWords';

import { CrisisNotice } from './CrisisNotice';
import { Question } from './Question';

type CheckupRunProps = { questionnaire: Questionnaire; onResult: (id: string) => void };

export const CheckupRun = ({ questionnaire, onResult }: CheckupRunProps) => {
  const { t, own } = useWords();
  const { title, intro, timeFrame, scale, official } = questionnaire;
  const { item, answer, number, count, outcome, submit, ...run } = useCheckupRun(questionnaire, onResult);

  const showAbout = () =>
    showMenu({
      title: t('checkups.about'),
      text: [own(intro), t(official ? 'checkups.officialText' : 'checkups.ownText', { scale })].join('\n\n').trim(),
      items: [
        {
          icon: 'restart',
          label: t('checkups.restart'),
          confirm: t('checkups.askRestart', { returnObjects: true }),
          onPress: run.restart
        }
      ]
    });

  const footer = (
    <View className="flex-row gap-3">
      <Button look="tinted" className="flex-1" label={t('common.back')} onPress={run.back} />
      {run.next ? (
        <Button className="flex-1" label={t('common.next')} onPress={answer === undefined ? undefined : run.next} />
      ) : (
        <Button className="flex-1" label={t('checkups.submit')} busy={submit.busy} onPress={outcome && submit.run} />
      )}
    </View>
  );

  return (
    <Screen
      key={run.at}
      title={own(title)}
      footer={footer}
      actions={<RoundButton icon="information-outline" label={t('checkups.about')} onPress={showAbout} />}
    >
      {/* A full disk may keep the result from being saved. It must not keep this from being seen. */}
      {run.cannotSave && outcome?.crisis && <CrisisNotice />}
      <Meter label={t('checkups.progress')} fraction={number / Math.max(1, count)} />
      <Inline className="justify-between">
        <Text kind="label">{number > 0 ? t('common.stepOf', { number, total: count }) : t('checkups.opening')}</Text>
        {number > 0 && <Text kind="label">{own(timeFrame)}</Text>}
      </Inline>
      {run.at === 0 && own(intro) !== '' && <Notice text={own(intro)} />}
      {item && <Question item={item} answer={answer} onChoose={run.choose} />}
    </Screen>
  );
};
