import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Blank } from '@/components/ui/States';
import { useBlocking } from '@/hooks/useChallenge';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

export const BlockedScreen = () => {
  const { t, alias } = useWords();
  const { blockedAliases } = useProfile();
  const block = useBlocking();
  return (
    <Screen layout="list" title={t('challenge.blocked')}>
      <List
        items={blockedAliases.map((id) => ({ id, name: alias(id) }))}
        empty={<Blank icon="cancel" title={t('challenge.nobodyBlocked')} text={t('challenge.nobodyBlockedText')} />}
        row={({ id, name }) => (
          <Row
            title={name}
            badge={
              <Button
                small
                look="tinted"
                label={t('challenge.unblock')}
                spoken={`${t('challenge.unblock')}: ${name}`}
                onPress={() => block({ alias: id, on: false })}
              />
            }
          />
        )}
      />
    </Screen>
  );
};
