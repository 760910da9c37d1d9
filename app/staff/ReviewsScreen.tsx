import { ReportedPost } from '@/components/staff/ReportedPost';
import { RemoteList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useReviews } from '@/hooks/useChallenge';
import { useWords } from '@/hooks/useWords';

export const ReviewsScreen = () => {
  const { t } = useWords();
  const remote = useReviews();
  return (
    <Screen layout="list" title={t('staff.queues.Reviews.label')}>
      <RemoteList
        remote={remote}
        empty={{ icon: 'flag-outline', title: t('staff.nothingWaiting'), text: t('reviews.emptyText') }}
        row={(review) => <ReportedPost review={review} />}
        groupOf={({ worried }) => ({
          label: t(worried ? 'reviews.worried' : 'reviews.others'),
          dot: worried ? 'danger' : 'caution',
          count: remote.data?.filter((review) => review.worried === worried).length
        })}
      />
    </Screen>
  );
};
