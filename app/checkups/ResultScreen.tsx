import { CallbackRow } from '@/components/callbacks/CallbackRow';
import { CrisisNotice } from '@/components/checkups/CrisisNotice';
import { ResultFigure } from '@/components/checkups/ResultFigure';
import { Button, RoundButton } from '@/components/ui/Button';
import { showMenu } from '@/components/ui/menu';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Gone } from '@/components/ui/States';
import { useCheckupLookup, useResultRemoval } from '@/hooks/useCheckups';
import { useRecord } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const ResultScreen = ({ navigation, route }: ScreenProps<'Result'>) => {
  const { t } = useWords();
  const result = useRecord('results', route.params.id);
  const lookUp = useCheckupLookup();
  const remove = useResultRemoval(navigation.goBack);

  if (!result)
    return (
      <Screen title={t('tabs.Checkup')}>
        <Gone />
      </Screen>
    );

  const type = result.questionnaireId;
  const { title, questionnaire } = lookUp(type);
  const openMenu = () =>
    showMenu({
      title,
      items: [
        { icon: 'history', label: t('checkups.history'), onPress: () => navigation.popTo('History', { type }) },
        {
          icon: 'trash-can-outline',
          label: t('checkups.delete'),
          confirm: t('checkups.askDelete', { returnObjects: true }),
          onPress: () => remove(result.id)
        }
      ]
    });

  return (
    <Screen title={title} actions={<RoundButton icon="dots-vertical" label={t('common.options')} onPress={openMenu} />}>
      {result.crisis && <CrisisNotice />}
      <ResultFigure
        result={result}
        bands={questionnaire?.version === result.version ? questionnaire.bands : undefined}
      />
      <Notice text={t('legal.summary')} />
      <Button label={t('checkups.contact')} onPress={() => navigation.navigate('Contact')} />
      <Button
        look="tinted"
        label={t('checkups.retake')}
        onPress={() => navigation.replace('Questionnaire', { type })}
      />
      <CallbackRow />
    </Screen>
  );
};
