import { Button } from '@/components/ui/Button';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRulesAcceptance } from '@/hooks/useChallenge';
import { useWords } from '@/hooks/useWords';

const RULES = [
  ['kind', 'hand-heart-outline'],
  ['private', 'incognito'],
  ['safe', 'shield-check-outline'],
  ['unwatched', 'lifebuoy']
] as const satisfies [string, Glyph][];

export const CommunityRules = () => {
  const { t } = useWords();
  const accept = useRulesAcceptance();
  return (
    <Screen
      title={t('challenge.rulesTitle')}
      footer={<Button label={t('challenge.accept')} busy={accept.busy} onPress={accept.run} />}
    >
      {RULES.map(([rule, icon]) => (
        <Row key={rule} icon={icon} tone="warm" {...t(`challenge.rules.${rule}`, { returnObjects: true })} />
      ))}
      <Text kind="detail">{t('challenge.enforcement')}</Text>
    </Screen>
  );
};
