import { Submit, TextField } from '@/components/ui/Field';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNameForm } from '@/hooks/useAccountForms';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const ChangeNameScreen = ({ navigation }: ScreenProps<'ChangeName'>) => {
  const { t } = useWords();
  const form = useNameForm(navigation.goBack);
  return (
    <Screen layout="form" title={t('account.changeName')} footer={<Submit form={form} label={t('common.save')} />}>
      <LeaveGuard unsaved={form.unsaved} />
      <TextField label={t('account.name')} autoComplete="name" {...form.field('displayName')} />
      <Text kind="detail">{t('account.nameDetail')}</Text>
    </Screen>
  );
};
