import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button, Inline, RoundButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { type Dose, type DoseStatus, statusOf } from '@/domain/doses';
import { amountOf, slotDate, slotTime } from '@/domain/medication';
import { dateAt } from '@/domain/time';
import { useDoseLogging } from '@/hooks/useMedications';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';

const STATUS_TONES: Record<DoseStatus, Tone> = { pending: 'calm', taken: 'accent', skipped: 'muted', missed: 'muted' };

type DoseCardProps = { dose: Dose; now: number };

export const DoseCard = ({ dose, now }: DoseCardProps) => {
  const { t, day } = useWords();
  const { log, undo } = useDoseLogging();
  const editable = useProfile().role === 'case_member';
  const { medicine, regimen, slot } = dose;
  const status = statusOf(dose, now);
  const time = slotDate(slot) === dateAt(now) ? slotTime(slot) : `${day(slotDate(slot))} ${slotTime(slot)}`;
  const named = (label: string) => `${label}: ${medicine.name}, ${time}`;

  return (
    <Card tint={status === 'pending' ? 'accent' : undefined}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Inline>
            <Text kind="heading">{time}</Text>
            {status !== 'pending' && <Badge tone={STATUS_TONES[status]} label={t(`medications.status.${status}`)} />}
          </Inline>
          <Text>{[medicine.name, amountOf(regimen)].filter(Boolean).join(' · ')}</Text>
          {editable && status === 'missed' && <Text kind="detail">{t('medications.missedText')}</Text>}
        </View>
        {editable && dose.log && (
          <RoundButton icon="undo" ink="muted" label={named(t('common.undo'))} onPress={() => undo(dose.id)} />
        )}
      </View>
      {editable && !dose.log && (
        <Inline>
          {(['skipped', 'taken'] as const).map((choice) => (
            <Button
              key={choice}
              small
              className="grow"
              look={choice === 'taken' && status === 'pending' ? 'solid' : 'tinted'}
              label={t(`medications.mark.${choice}`)}
              spoken={named(t(`medications.mark.${choice}`))}
              onPress={() => log({ medicationId: medicine.id, slot, status: choice })}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
};
