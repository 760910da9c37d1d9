import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type PageProps = {
  header?: ReactNode;
  footer?: ReactNode;
  /**
   * `scroll` for reading; `form` also keeps the focused field and the footer above the keyboard; `list` leaves
   * scrolling to its child; `typing` does too, and shrinks when the keyboard opens.
   */
  layout?: 'scroll' | 'form' | 'list' | 'typing';
  /** A tab bar already keeps clear of the home indicator. */
  aboveTabs?: boolean;
  children: ReactNode;
};

// The keyboard views take no class names.
const styles = StyleSheet.create({ fill: { flex: 1 } });

type BodyProps = Pick<PageProps, 'footer' | 'children'> & { bottom: number };

const Padded = ({ children }: { children: ReactNode }) => <View className="grow gap-3 px-4 pb-6 pt-2">{children}</View>;

const BODIES: Record<NonNullable<PageProps['layout']>, (props: BodyProps) => ReactNode> = {
  scroll: ({ children, footer }: BodyProps) => (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <Padded>{children}</Padded>
      </ScrollView>
      {footer}
    </>
  ),

  list: ({ children, footer }: BodyProps) => (
    <>
      {children}
      {footer}
    </>
  ),

  typing: ({ children, footer, bottom }: BodyProps) => (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
      {footer}
    </KeyboardAvoidingView>
  ),

  form: function FormBody({ children, footer, bottom }: BodyProps) {
    const [footerHeight, setFooterHeight] = useState(0);
    return (
      <>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 32}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
        >
          <Padded>{children}</Padded>
        </KeyboardAwareScrollView>
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      </>
    );
  }
};

/** A full page that keeps clear of the status bar, the home indicator and the keyboard. */
export const Page = ({ header, footer, layout = 'scroll', aboveTabs, children }: PageProps) => {
  const insets = useSafeAreaInsets();
  const bottom = aboveTabs ? 0 : insets.bottom;
  const Body = BODIES[layout];
  const foot = (
    <View className="bg-page" style={{ paddingBottom: bottom }}>
      {footer && <View className="gap-2 border-t border-card px-4 py-3">{footer}</View>}
    </View>
  );

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {header}
      <Body footer={foot} bottom={bottom}>
        {children}
      </Body>
    </View>
  );
};
