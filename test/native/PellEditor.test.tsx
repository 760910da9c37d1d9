import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { PellEditor } from '@/device/PellEditor';

import { postMessage } from '../support/WebViewMock';

const INITIAL_HTML = '<b>Text</b>';
const editorRef = createRef();

const emitLoad = () => act(async () => fireEvent(screen.getByTestId('webView'), 'load'));
const emitMessage = (type, data) =>
  fireEvent(screen.getByTestId('webView'), 'message', { nativeEvent: { data: JSON.stringify({ type, data }) } });

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <PellEditor
      ref={editorRef}
      initialHtml={INITIAL_HTML}
      label="Label"
      placeholder=""
      onChange={() => {}}
      onFormats={() => {}}
    />
  );
});

test('read returns initialHtml before the page has loaded', async () => {
  expect(await editorRef.current.read()).toBe(INITIAL_HTML);
});

test('read returns the page’s content after it has loaded', async () => {
  await emitLoad();
  const content = editorRef.current.read();
  emitMessage('CONTENT_HTML_RESPONSE', 'Latest keystroke');
  expect(await content).toBe('Latest keystroke');
});

test.each(['bold', 'italic', 'underline', 'unorderedList', 'orderedList'])(
  'toggle posts %s, an action that the page defines',
  (format) => {
    editorRef.current.toggle(format);
    expect(JSON.parse(postMessage.mock.lastCall[0])).toMatchObject({ type: format, name: 'result' });
    expect(screen.getByTestId('webView').props.source.html).toContain(`${format}: {`);
  }
);
