import { View } from 'react-native';

import { Button, Inline } from '@/components/ui/Button';
import { SomeOf } from '@/components/ui/Choices';
import { Submit, TextField } from '@/components/ui/Field';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { DateField, TimeField } from '@/components/ui/Pickers';
import { Screen } from '@/components/ui/Screen';
import type { Center } from '@/domain/center';
import { WEEK } from '@/domain/time';
import { useSettingsForm } from '@/hooks/useCenter';
import { useWords } from '@/hooks/useWords';
import { toggled } from '@/utils/lists';

const NUMBERS = ['phone', 'crisisPhone', 'emergencyPhone'] as const;

type SettingsFormProps = { settings: Center & { words: string[] }; onDone: () => void };

export const SettingsForm = ({ settings, onDone }: SettingsFormProps) => {
  const { t, weekday, date } = useWords();
  const form = useSettingsForm(settings, onDone);
  const holidays = form.field('holidays');
  const words = form.field('words');

  return (
    <Screen
      layout="form"
      title={t('staff.tools.Settings.title')}
      footer={<Submit form={form} label={t('common.save')} />}
    >
      <LeaveGuard unsaved={form.unsaved} />
      <TextField label={t('settings.name')} {...form.field('name')} />
      <TextField label={t('center.address')} {...form.field('address')} />
      {NUMBERS.map((number) => (
        <TextField key={number} inputMode="tel" label={t(`settings.${number}`)} {...form.field(number)} />
      ))}

      <GroupLabel label={t('center.hours')} />
      <SomeOf label={t('settings.days')} options={WEEK} nameOf={weekday} {...form.field('days')} />
      <View className="flex-row gap-3">
        <TimeField className="flex-1" label={t('settings.open')} {...form.field('open')} />
        <TimeField className="flex-1" label={t('settings.close')} {...form.field('close')} />
      </View>
      <TextField label={t('settings.timezone')} autoCapitalize="none" autoCorrect={false} {...form.field('timezone')} />
      <DateField
        label={t('settings.holidays')}
        placeholder={t('settings.addHoliday')}
        value={null}
        error={holidays.error}
        onChange={(day) => holidays.onChange([...new Set([...holidays.value, day])].sort())}
      />
      <Inline>
        {holidays.value.map((day) => (
          <Button
            key={day}
            small
            look="tinted"
            tone="calm"
            icon="close"
            label={date(day)}
            spoken={t('common.removeNamed', { name: date(day) })}
            onPress={() => holidays.onChange(toggled(holidays.value, day))}
          />
        ))}
      </Inline>

      <GroupLabel label={t('tabs.Challenge')} />
      <TextField
        multiline
        autoCapitalize="none"
        label={t('settings.words')}
        note={t('settings.wordsNote')}
        value={words.value.join('\n')}
        error={words.error}
        onChange={(text) => words.onChange(text.split(/[\n,]/))}
      />
    </Screen>
  );
};
