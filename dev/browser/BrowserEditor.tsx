import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { colors, fonts } from '@/constants/tokens';
import type { RichEditorProps, TextFormat } from '@/types/services';

const COMMANDS: Record<TextFormat, string> = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  unorderedList: 'insertUnorderedList',
  orderedList: 'insertOrderedList'
};

const CSS = `
  .editor { flex: 1 1 0; overflow: auto; padding: 16px; outline: 0; font: 1.125rem/1.5 ${fonts.regular}, sans-serif; color: ${colors.ink}; caret-color: ${colors.accent}; }
  .editor:empty::before { content: attr(aria-placeholder); color: ${colors.muted}; }
  .editor ul, .editor ol { list-style: revert; padding-left: 24px; }`;

/** Pell is a contenteditable inside a WebView. This is the same without the WebView. */
export const BrowserEditor = ({ ref, initialHtml, label, placeholder, onChange, onFormats }: RichEditorProps) => {
  const editor = useRef<HTMLDivElement>(null);
  const [content] = useState({ __html: initialHtml });

  useImperativeHandle(ref, () => ({
    read: () => Promise.resolve(editor.current?.innerHTML ?? initialHtml),
    toggle: (format) => {
      editor.current?.focus();
      document.execCommand(COMMANDS[format]);
      document.dispatchEvent(new Event('selectionchange'));
    }
  }));

  useEffect(() => {
    const report = () =>
      onFormats(
        Object.entries(COMMANDS).flatMap(([format, command]) => (document.queryCommandState(command) ? format : []))
      );
    document.addEventListener('selectionchange', report);
    return () => document.removeEventListener('selectionchange', report);
  }, [onFormats]);

  return (
    <>
      <style>{CSS}</style>
      <div
        ref={editor}
        className="editor"
        contentEditable
        tabIndex={0}
        role="textbox"
        aria-multiline
        aria-label={label}
        aria-placeholder={placeholder}
        dangerouslySetInnerHTML={content}
        onInput={({ currentTarget }) => onChange(currentTarget.innerHTML)}
        onDrop={(event) => event.preventDefault()}
        onPaste={(event) => {
          event.preventDefault();
          document.execCommand('insertText', false, event.clipboardData.getData('text/plain'));
        }}
      />
    </>
  );
};
