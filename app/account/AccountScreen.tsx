import { View } from 'react-native';

import { LeavingRows } from '@/components/account/LeavingRows';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LanguageChoice } from '@/components/welcome/LanguageChoice';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

export const AccountScreen = () => {
  const { t } = useWords();
  const { displayName, email, role, manager, emailConfirmedAt } = useProfile();
  return (
    <Screen title={t('places.Account.title')}>
      <Card>
        <View>
          <Text kind="section">{displayName}</Text>
          <Text ink="muted">{email}</Text>
        </View>
        <Badge label={t(`staff.roles.${manager ? 'manager' : role}`)} />
      </Card>
      {!emailConfirmedAt && (
        <LinkRow
          to="ConfirmEmail"
          icon="email-check-outline"
          tone="caution"
          title={t('account.confirm')}
          detail={t('account.confirmDetail')}
        />
      )}
      <LinkRow to="AppLock" icon="lock-outline" title={t('lock.title')} detail={t('lock.hint')} />
      <LinkRow to="ChangeName" icon="account-edit-outline" title={t('account.changeName')} />
      <LinkRow to="ChangePassword" icon="key-outline" title={t('account.changePassword')} />
      <GroupLabel label={t('account.language')} />
      <LanguageChoice />
      <GroupLabel label={t('account.yourData')} />
      <LeavingRows />
    </Screen>
  );
};
