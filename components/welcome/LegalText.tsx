import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCenter } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';

type LegalTextProps = { name: 'disclaimer' | 'privacy' };

export const LegalText = ({ name }: LegalTextProps) => {
  const { t } = useWords();
  const center = useCenter();
  return (
    <Screen title={t(`legal.${name}.title`)}>
      {Object.values(t(`legal.${name}.parts`, { returnObjects: true })).map(({ heading, text }) => (
        <View key={heading} className="gap-1 pb-2">
          <Text kind="heading" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text ink="muted">{text}</Text>
        </View>
      ))}
      <Text kind="detail">{t('legal.runBy', { name: center.name, phone: center.phone })}</Text>
    </Screen>
  );
};
