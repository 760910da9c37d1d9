import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { useWords } from '@/hooks/useWords';

type ForgotPasswordLinkProps = { email: string };

export const ForgotPasswordLink = ({ email }: ForgotPasswordLinkProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button look="plain" label={t('welcome.forgot')} onPress={() => navigation.navigate('ForgotPassword', { email })} />
  );
};
