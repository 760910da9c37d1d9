import { CallButton } from '@/components/help/CallButton';
import { Badge } from '@/components/ui/Badge';
import { Button, Inline } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RemoteList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { callOutcomes } from '@/domain/callback';
import { useCallRecording, useOpenCallbacks } from '@/hooks/useCallbacks';
import { useNow } from '@/hooks/useNow';
import { useWords } from '@/hooks/useWords';

export const CallbacksScreen = () => {
  const { t, span } = useWords();
  const now = useNow();
  const record = useCallRecording();
  return (
    <Screen layout="list" title={t('staff.queues.Callbacks.label')}>
      <RemoteList
        remote={useOpenCallbacks()}
        empty={{ icon: 'phone-check-outline', title: t('staff.nothingWaiting'), text: t('callbacks.emptyText') }}
        row={({ id, displayName, phone, bestTime, voicemail, status, requestedAt }) => (
          <Card role="article" edge="warm">
            <Inline className="justify-between">
              <Text kind="strong" className="shrink">
                {displayName}
              </Text>
              <Text kind="detail">{t('staff.waited', { span: span(now - requestedAt) })}</Text>
            </Inline>
            <Inline>
              <Badge tone="calm" label={t(`callbacks.times.${bestTime}`)} />
              <Badge
                tone={voicemail ? 'muted' : 'danger'}
                label={t(voicemail ? 'callbacks.voicemail' : 'callbacks.noVoicemail')}
              />
              {status === 'tried' && <Badge tone="caution" label={t('callbacks.status.tried')} />}
            </Inline>
            <CallButton phone={phone} />
            <Inline>
              {callOutcomes.map((outcome) => (
                <Button
                  key={outcome}
                  small
                  look="tinted"
                  className="grow"
                  label={t(`callbacks.outcome.${outcome}`)}
                  spoken={`${t(`callbacks.outcome.${outcome}`)}: ${displayName}`}
                  onPress={() => record({ memberId: id, outcome })}
                />
              ))}
            </Inline>
          </Card>
        )}
      />
    </Screen>
  );
};
