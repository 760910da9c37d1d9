import { View } from 'react-native';

import { ScheduleFields } from '@/components/medications/ScheduleFields';
import { Button } from '@/components/ui/Button';
import { OneOf } from '@/components/ui/Choices';
import { Submit, TextField } from '@/components/ui/Field';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { DateField } from '@/components/ui/Pickers';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SwitchRow } from '@/components/ui/Toggles';
import { medicineForms } from '@/domain/medication';
import { useMedicationForm } from '@/hooks/useMedications';
import { useRecord } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const MedicationEditorScreen = ({ navigation, route }: ScreenProps<'MedicationEditor'>) => {
  const { t } = useWords();
  const member = useProfile().role === 'case_member';
  const medicine = useRecord('medications', route.params.id);
  const form = useMedicationForm(medicine, navigation.goBack);
  const end = form.field('endDate');

  return (
    <Screen
      layout="form"
      title={t(medicine ? 'medications.edit' : 'medications.add')}
      footer={
        member ? (
          <Submit form={form} label={t('common.save')} />
        ) : (
          <Text kind="detail">{t('medications.caseEnded.text')}</Text>
        )
      }
    >
      <LeaveGuard unsaved={form.unsaved} />
      <TextField label={t('medications.name')} autoCorrect={false} {...form.field('name')} />
      <View className="flex-row gap-3">
        <TextField
          className="flex-1"
          label={t('medications.strength')}
          placeholder={t('medications.strengthHint')}
          {...form.field('strength')}
        />
        <TextField
          className="flex-1"
          label={t('medications.dose')}
          placeholder={t('medications.doseHint')}
          {...form.field('dose')}
        />
      </View>
      <OneOf
        label={t('medications.form')}
        options={medicineForms}
        nameOf={(each) => t(`medications.forms.${each}`)}
        {...form.field('form')}
      />
      <SwitchRow
        label={t('medications.asNeeded')}
        detail={t('medications.asNeededDetail')}
        {...form.field('asNeeded')}
      />
      {!form.values.asNeeded && <ScheduleFields form={form} />}
      <DateField label={t('medications.start')} {...form.field('startDate')} />
      <DateField label={t('medications.end')} placeholder={t('medications.noEnd')} {...end} />
      {end.value && (
        <Button
          small
          look="plain"
          className="self-start"
          label={t('medications.clearEnd')}
          onPress={() => end.onChange(null)}
        />
      )}
      <TextField multiline label={t('medications.notes')} {...form.field('notes')} />
    </Screen>
  );
};
