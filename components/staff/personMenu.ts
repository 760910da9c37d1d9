import { useNavigation } from '@react-navigation/native';

import { type MenuItem, showMenu } from '@/components/ui/menu';
import type { Colleague, Member, Position } from '@/domain/staff';
import { useProfile } from '@/hooks/useRuntime';
import { usePeopleChanges } from '@/hooks/useStaff';
import { useWords } from '@/hooks/useWords';

/** Opens the menu of what the signed-in counselor may do for a person. */
export const usePersonMenu = (colleagues: Colleague[]) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const me = useProfile();
  const { setCase, setPosition, handOver } = usePeopleChanges();

  return ({ id: memberId, displayName: name, role, manager, confirmed, assignedCounselorId }: Member) => {
    const chooseCounselor = (choice: (colleague: Colleague) => Pick<MenuItem, 'onPress' | 'confirm'>) => () => {
      const others = colleagues.filter(({ id }) => id !== assignedCounselorId && id !== memberId);
      showMenu({
        title: t('staff.chooseCounselor'),
        text: others.length === 0 ? t('staff.noOtherCounselor') : undefined,
        items: others.map((colleague) => ({
          icon: 'account-outline',
          label: colleague.displayName,
          ...choice(colleague)
        }))
      });
    };
    const assign = chooseCounselor(({ id }) => ({ onPress: () => setCase({ memberId, counselorId: id }) }));
    const handOverAll = chooseCounselor(({ id }) => ({
      confirm: { ...t('staff.askHandOver', { returnObjects: true, name }), label: t('staff.handOver'), gentle: true },
      onPress: () => handOver({ fromId: memberId, toId: id })
    }));
    const appoint = (
      change: 'addCounselor' | 'addManager' | 'removeManager' | 'removeCounselor',
      position: Position
    ): MenuItem => ({
      icon: change.startsWith('add') ? 'account-plus-outline' : 'account-minus-outline',
      label: t(`staff.${change}.label`),
      confirm: { title: name, text: t(`staff.${change}.text`), gentle: position !== 'none' },
      onPress: () => setPosition({ memberId, position })
    });

    const items: Record<Member['role'], (MenuItem | false)[]> = {
      resident: [
        confirmed && { icon: 'folder-plus-outline', label: t('staff.grant'), onPress: assign },
        confirmed && me.manager && appoint('addCounselor', 'counselor')
      ],
      case_member: [
        assignedCounselorId === me.id && {
          icon: 'forum-outline',
          label: t('chat.title'),
          onPress: () => navigation.navigate('Chat', { memberId })
        },
        assignedCounselorId === me.id && {
          icon: 'chart-line',
          label: t('sharing.results'),
          onPress: () => navigation.navigate('SharedResults', { memberId })
        },
        { icon: 'account-switch-outline', label: t('staff.reassign'), onPress: assign },
        {
          icon: 'folder-remove-outline',
          label: t('staff.revoke'),
          confirm: t('staff.askRevoke', { returnObjects: true, name }),
          onPress: () => setCase({ memberId, counselorId: null })
        }
      ],
      counselor: me.manager
        ? [
            { icon: 'account-switch-outline', label: t('staff.handOver'), onPress: handOverAll },
            manager ? appoint('removeManager', 'counselor') : appoint('addManager', 'manager'),
            appoint('removeCounselor', 'none')
          ]
        : []
    };
    const limit = role === 'counselor' && !me.manager ? t('staff.managersOnly') : undefined;
    showMenu({ title: name, text: confirmed ? limit : t('failure.unconfirmed'), items: items[role] });
  };
};
