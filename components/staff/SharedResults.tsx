import { ResultHistory } from '@/components/checkups/ResultHistory';
import { Notice } from '@/components/ui/Notice';
import { Blank, NotLoaded } from '@/components/ui/States';
import { useSharedResults } from '@/hooks/useCheckups';
import { useWords } from '@/hooks/useWords';

type SharedResultsProps = { memberId: string };

export const SharedResults = ({ memberId }: SharedResultsProps) => {
  const { t, date } = useWords();
  const remote = useSharedResults(memberId);
  if (!remote.data) return <NotLoaded remote={remote} />;

  const crisis = remote.data.find((result) => result.crisis);
  return (
    <ResultHistory
      results={remote.data}
      initialType={crisis?.questionnaireId}
      header={
        crisis && (
          <Notice
            urgent
            tone="danger"
            icon="alert-outline"
            text={t('sharing.crisis', { date: date(crisis.takenAt) })}
          />
        )
      }
      empty={<Blank icon="history" title={t('checkups.noResults')} text={t('sharing.noResultsText')} />}
    />
  );
};
