import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button, Inline } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showMenu } from '@/components/ui/menu';
import { Text } from '@/components/ui/Text';
import type { Review, Verdict } from '@/domain/challenge';
import { useVerdict } from '@/hooks/useChallenge';
import { useNow } from '@/hooks/useNow';
import { useWords } from '@/hooks/useWords';

type ReportedPostProps = { review: Review };

export const ReportedPost = ({ review }: ReportedPostProps) => {
  const { t, alias, span } = useWords();
  const now = useNow();
  const send = useVerdict();
  const { id: postId, text, status, heldFor, reports, worried, since } = review;
  const name = alias(review.authorAlias);
  const decide = (verdict: Verdict) => () => send({ postId, verdict, text });

  const openMenu = () =>
    showMenu({
      title: name,
      items: [
        {
          icon: 'check',
          label: t(status === 'visible' ? 'reviews.keep' : 'reviews.restore'),
          onPress: decide('restore')
        },
        {
          icon: 'eye-off-outline',
          label: t('reviews.remove'),
          confirm: t('reviews.askRemove', { returnObjects: true }),
          onPress: decide('remove')
        },
        {
          icon: 'cancel',
          label: t('reviews.bar'),
          confirm: t('reviews.askBar', { returnObjects: true }),
          onPress: decide('bar')
        }
      ]
    });

  return (
    <Card role="article" edge={worried ? 'danger' : 'caution'}>
      <Inline className="justify-between">
        <Text kind="strong">{name}</Text>
        <Text kind="detail">{t('staff.waited', { span: span(now - since) })}</Text>
      </Inline>
      <Badge tone="caution" label={t(`reviews.state.${heldFor ?? (status === 'visible' ? 'visible' : 'hidden')}`)} />
      <Text>{text}</Text>
      {reports.map((report, index) => (
        <View key={index} className="gap-1 rounded-lg bg-well px-3 py-2">
          <Text kind="caption" ink={report.reason === 'worried' ? 'danger' : 'muted'}>
            {t(`challenge.reasons.${report.reason}`)}
          </Text>
          {report.text !== text && <Text kind="detail">{t('reviews.asReported', { text: report.text })}</Text>}
        </View>
      ))}
      <Button
        small
        look="tinted"
        label={t('reviews.decide')}
        spoken={`${t('reviews.decide')}: ${name}`}
        onPress={openMenu}
      />
    </Card>
  );
};
