import { OneOf } from '@/components/ui/Choices';
import { Submit, TextField } from '@/components/ui/Field';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Text } from '@/components/ui/Text';
import { SwitchRow } from '@/components/ui/Toggles';
import { bestTimes } from '@/domain/callback';
import { useCallbackForm } from '@/hooks/useCallbacks';
import { useWords } from '@/hooks/useWords';

export const CallbackForm = () => {
  const { t } = useWords();
  const form = useCallbackForm();
  return (
    <>
      <LeaveGuard unsaved={form.unsaved} />
      <Text ink="muted">{t('callbacks.intro')}</Text>
      <TextField label={t('callbacks.phone')} inputMode="tel" autoComplete="tel" {...form.field('phone')} />
      <OneOf
        label={t('callbacks.bestTime')}
        options={bestTimes}
        nameOf={(time) => t(`callbacks.times.${time}`)}
        {...form.field('bestTime')}
      />
      <SwitchRow
        label={t('callbacks.voicemail')}
        detail={t('callbacks.voicemailDetail')}
        {...form.field('voicemail')}
      />
      <Submit form={form} label={t('callbacks.send')} />
    </>
  );
};
