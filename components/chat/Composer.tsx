import { View } from 'react-native';

import { RoundButton } from '@/components/ui/Button';
import { Input } from '@/components/ui/Field';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { ErrorLine } from '@/components/ui/Notice';
import { useComposer } from '@/hooks/useChat';
import { useWords } from '@/hooks/useWords';

type ComposerProps = { threadId: string; asMember: boolean };

export const Composer = ({ threadId, asMember }: ComposerProps) => {
  const { t } = useWords();
  const { text, change, error, send } = useComposer(threadId);
  return (
    <>
      {/* A member's unsent words are kept as a draft. A counselor's are about a member, and are not. */}
      <LeaveGuard unsaved={!asMember && text !== ''} />
      <ErrorLine error={error} />
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChange={change}
          error={error}
          className="max-h-32 flex-1"
        />
        <RoundButton solid icon="send" label={t('chat.send')} onPress={send} />
      </View>
    </>
  );
};
