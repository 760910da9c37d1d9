import { useImperativeHandle, useRef } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import { colors } from '@/constants/tokens';
import type { RichEditorProps } from '@/types/services';

const editorStyle = {
  backgroundColor: colors.well,
  color: colors.ink,
  caretColor: colors.accent,
  placeholderColor: colors.muted,
  // The second font rule follows the reader's text size on iOS. Android's WebView does that by itself.
  contentCSSText: 'font-size: 18px; font: -apple-system-body; line-height: 1.5; padding: 16px; box-sizing: border-box;'
};

export const PellEditor = ({ ref, initialHtml, label, placeholder, onChange, onFormats }: RichEditorProps) => {
  const editor = useRef<RichEditor>(null);
  const ready = useRef(false);

  useImperativeHandle(ref, () => ({
    // Asks the page, since `onChange` lags the last keystroke. A page still loading would answer with nothing.
    read: async () => (ready.current && editor.current ? editor.current.getContentHtml() : initialHtml),
    toggle: (format) => editor.current?.sendAction(format, 'result')
  }));

  return (
    <RichEditor
      ref={editor}
      accessibilityLabel={label}
      initialContentHTML={initialHtml}
      placeholder={placeholder}
      pasteAsPlainText
      useContainer={false}
      autoCapitalize="sentences"
      editorStyle={editorStyle}
      style={{ backgroundColor: colors.well }}
      onChange={onChange}
      editorInitializedCallback={() => {
        ready.current = true;
        editor.current?.registerToolbar((items) => onFormats(items.filter((item) => typeof item === 'string')));
      }}
    />
  );
};
