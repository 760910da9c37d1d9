import { View } from 'react-native';

import { Button, RoundButton } from '@/components/ui/Button';
import { SomeOf } from '@/components/ui/Choices';
import { ErrorLine } from '@/components/ui/Notice';
import { TimeField } from '@/components/ui/Pickers';
import { SwitchRow } from '@/components/ui/Toggles';
import { limits } from '@/domain/limits';
import type { MedicationInput } from '@/domain/medication';
import { WEEK } from '@/domain/time';
import type { Form } from '@/hooks/useForm';
import { useWords } from '@/hooks/useWords';

const USUAL_TIMES = ['08:00', '20:00', '13:00', '22:00', '18:00', '10:00', '16:00', '06:00'];

type ScheduleFieldsProps = { form: Form<MedicationInput> };

export const ScheduleFields = ({ form }: ScheduleFieldsProps) => {
  const { t, weekday } = useWords();
  const { value: times, onChange, error } = form.field('times');
  const suggestion = times.length < limits.medicineTimes && USUAL_TIMES.find((time) => !times.includes(time));
  return (
    <>
      {times.map((time, index) => (
        <View key={index} className="flex-row items-end gap-1">
          <TimeField
            className="flex-1"
            label={t('medications.time', { number: index + 1 })}
            {...form.nested(`times.${index}`)}
          />
          {times.length > 1 && (
            <RoundButton
              icon="close"
              ink="muted"
              label={t('common.removeNamed', { name: time })}
              onPress={() => onChange(times.filter((_, other) => other !== index))}
            />
          )}
        </View>
      ))}
      <ErrorLine error={error} />
      {suggestion && (
        <Button
          small
          look="tinted"
          icon="plus"
          className="self-start"
          label={t('medications.addTime')}
          onPress={() => onChange([...times, suggestion])}
        />
      )}
      <SomeOf label={t('medications.days')} options={WEEK} nameOf={weekday} {...form.field('weekdays')} />
      <SwitchRow label={t('medications.remind')} detail={t('reminders.discreet')} {...form.field('remindersOn')} />
    </>
  );
};
