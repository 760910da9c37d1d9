import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmailField, PasswordField, Submit, TextField } from '@/components/ui/Field';
import { Tick } from '@/components/ui/Toggles';
import { useSignUpForm } from '@/hooks/useSession';
import { useWords } from '@/hooks/useWords';

const CONSENTS = [
  { field: 'acceptsDisclaimer', page: 'Disclaimer' },
  { field: 'acceptsPrivacy', page: 'Privacy' }
] as const;

export const SignUpForm = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const form = useSignUpForm();
  return (
    <>
      <TextField label={t('account.name')} autoComplete="name" {...form.field('displayName')} />
      <EmailField {...form.field('email')} />
      <PasswordField fresh label={t('common.password')} {...form.field('password')} />
      <View>
        {CONSENTS.map(({ field, page }) => (
          <View key={field} className="flex-row items-center">
            <Tick label={t(`welcome.${field}`)} {...form.field(field)} />
            <Button
              small
              look="plain"
              label={t('welcome.read')}
              spoken={t(`welcome.read${page}`)}
              onPress={() => navigation.navigate(page)}
            />
          </View>
        ))}
      </View>
      <Submit form={form} label={t('common.continue')} disabled={!CONSENTS.every(({ field }) => form.values[field])} />
    </>
  );
};
