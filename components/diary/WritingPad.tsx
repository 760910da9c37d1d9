import { clsx } from 'clsx';
import { type RefObject, useState } from 'react';
import { Pressable, View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/Icon';
import { tintClass } from '@/components/ui/tones';
import { useServices } from '@/hooks/useRuntime';
import { useWords } from '@/hooks/useWords';
import type { RichEditorHandle, TextFormat } from '@/types/services';

const FORMATS: [TextFormat, Glyph][] = [
  ['bold', 'format-bold'],
  ['italic', 'format-italic'],
  ['underline', 'format-underline'],
  ['unorderedList', 'format-list-bulleted'],
  ['orderedList', 'format-list-numbered']
];

type WritingPadProps = {
  editorRef: RefObject<RichEditorHandle | null>;
  initialHtml: string;
  onChange: (html: string) => void;
};

export const WritingPad = ({ editorRef, initialHtml, onChange }: WritingPadProps) => {
  const { t } = useWords();
  const { RichEditor } = useServices();
  const [active, setActive] = useState<string[]>([]);
  return (
    <View className="min-h-40 flex-1 overflow-hidden rounded-xl border border-outline bg-well">
      <View className="flex-row bg-card">
        {FORMATS.map(([format, icon]) => (
          <Pressable
            key={format}
            role="checkbox"
            aria-label={t(`diary.formats.${format}`)}
            aria-checked={active.includes(format)}
            onPress={() => editorRef.current?.toggle(format)}
            className={clsx(
              'size-12 items-center justify-center rounded-xl active:bg-pressed',
              active.includes(format) && tintClass.accent
            )}
          >
            <Icon name={icon} ink={active.includes(format) ? 'accent' : 'muted'} />
          </Pressable>
        ))}
      </View>
      <RichEditor
        ref={editorRef}
        label={t('diary.words')}
        placeholder={t('diary.placeholder')}
        initialHtml={initialHtml}
        onChange={onChange}
        onFormats={setActive}
      />
    </View>
  );
};
