import { ScrollView } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { MoodChoice } from '@/components/diary/MoodChoice';
import { WritingPad } from '@/components/diary/WritingPad';
import { RoundButton } from '@/components/ui/Button';
import { Submit } from '@/components/ui/Field';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { showMenu } from '@/components/ui/menu';
import { DateField } from '@/components/ui/Pickers';
import { Screen } from '@/components/ui/Screen';
import { useDiaryEditor } from '@/hooks/useDiaryEditor';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export const DiaryEditorScreen = ({ navigation, route }: ScreenProps<'DiaryEditor'>) => {
  const { t } = useWords();
  const { values, change, form, exists, editorRef, ...editor } = useDiaryEditor(route.params.id, navigation.goBack);
  // On a small phone the keyboard leaves room for the words alone.
  const typing = useKeyboardState(({ isVisible }) => isVisible);

  const openMenu = () =>
    showMenu({
      title: t('diary.entry'),
      items: [
        {
          icon: 'undo',
          label: t('common.discard'),
          confirm: t('common.leave', { returnObjects: true }),
          onPress: editor.discard
        },
        exists && {
          icon: 'trash-can-outline',
          label: t('diary.delete'),
          confirm: t('diary.askDelete', { returnObjects: true }),
          onPress: editor.remove
        }
      ]
    });

  return (
    <Screen
      layout="typing"
      title={t(exists ? 'diary.entry' : 'diary.newEntry')}
      footer={<Submit form={form} label={t('common.save')} />}
      actions={
        <>
          {typing && (
            <RoundButton
              icon="keyboard-close"
              label={t('common.hideKeyboard')}
              onPress={() => void KeyboardController.dismiss()}
            />
          )}
          <RoundButton icon="dots-vertical" label={t('common.options')} onPress={openMenu} />
        </>
      }
    >
      <LeaveGuard unsaved={editor.unkept} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-3 px-4 pb-3">
        {!typing && (
          <DateField
            label={t('diary.date')}
            value={values.date}
            latest={editor.latestDate}
            onChange={(date) => change({ date })}
          />
        )}
        {(!typing || values.mood === null) && <MoodChoice value={values.mood} onChange={(mood) => change({ mood })} />}
        <WritingPad editorRef={editorRef} initialHtml={editor.initialHtml} onChange={editor.changeBody} />
      </ScrollView>
    </Screen>
  );
};
