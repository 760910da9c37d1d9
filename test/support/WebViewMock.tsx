import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Receives each message that the app posts to the page. */
export const postMessage = jest.fn();

export const WebView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ postMessage }));
  return <View {...props} testID="webView" />;
};
