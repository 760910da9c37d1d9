import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useWords } from '@/hooks/useWords';

import { askFirst } from './menu';

type LeaveGuardProps = { unsaved: boolean };

/** Asks before Back throws away what was typed. */
export const LeaveGuard = ({ unsaved }: LeaveGuardProps) => {
  const { t } = useWords();
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) =>
    askFirst({ ...t('common.leave', { returnObjects: true }), onPress: () => navigation.dispatch(data.action) })
  );
  return null;
};
