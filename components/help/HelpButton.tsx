import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';

type HelpButtonProps = { onPress?: () => void };

export const HelpButton = ({ onPress }: HelpButtonProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      small
      look="tinted"
      tone="danger"
      icon="lifebuoy"
      label={t('help.title')}
      onPress={onPress ?? (() => navigation.navigate('Help'))}
    />
  );
};
