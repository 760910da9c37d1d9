import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import { showMenu } from '@/components/ui/menu';
import { Row } from '@/components/ui/Row';
import type { Medicine } from '@/domain/doses';
import { amountOf, isFinished, type MedicineForm, type Regimen, slotAt } from '@/domain/medication';
import { useDoseLogging, useMedicineChanges } from '@/hooks/useMedications';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useRuntime';
import { useWords, type Words } from '@/hooks/useWords';

const FORM_ICONS: Record<MedicineForm, Glyph> = {
  tablet: 'circle-half-full',
  capsule: 'pill',
  liquid: 'water-outline',
  other: 'medical-bag'
};

export const describeRegimen = ({ t, weekdays }: Words, regimen: Regimen) => {
  const when =
    regimen.times.length > 0 ? `${weekdays(regimen.weekdays)} ${regimen.times.join(', ')}` : t('medications.asNeeded');
  return [amountOf(regimen), when].filter(Boolean).join(' · ');
};

type MedicineRowProps = { medicine: Medicine };

export const MedicineRow = ({ medicine }: MedicineRowProps) => {
  const words = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const editable = useProfile().role === 'case_member';
  const { log } = useDoseLogging();
  const { toggleStopped, remove } = useMedicineChanges();
  const { t, date } = words;
  const { id, name, notes, regimen } = medicine;
  const finished = isFinished(medicine, today);
  const asNeeded = regimen.times.length === 0;

  const openMenu = () =>
    showMenu({
      title: name,
      items: [
        asNeeded &&
          !finished && {
            icon: 'check',
            label: t('medications.takeNow'),
            onPress: () => log({ medicationId: id, slot: slotAt(Date.now()), status: 'taken' })
          },
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('MedicationEditor', { id })
        },
        regimen.stopped
          ? { icon: 'play-outline', label: t('medications.resume'), onPress: () => toggleStopped(medicine) }
          : {
              icon: 'pause',
              label: t('medications.stop'),
              confirm: { ...t('medications.askStop', { returnObjects: true }), gentle: true },
              onPress: () => toggleStopped(medicine)
            },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          confirm: t('medications.askDelete', { returnObjects: true }),
          onPress: () => remove(id)
        }
      ]
    });

  const lines = [
    describeRegimen(words, regimen),
    regimen.startDate > today && t('medications.from', { date: date(regimen.startDate) }),
    regimen.endDate && t('medications.until', { date: date(regimen.endDate) }),
    !medicine.remindersOn && !asNeeded && t('medications.silent'),
    notes
  ];

  return (
    <Row
      opens="menu"
      icon={FORM_ICONS[medicine.form]}
      tone={finished ? 'muted' : 'calm'}
      title={name}
      detail={lines.filter(Boolean).join('\n')}
      badge={
        finished && <Badge tone="muted" label={t(regimen.stopped ? 'medications.stopped' : 'medications.ended')} />
      }
      onPress={editable ? openMenu : undefined}
    />
  );
};
