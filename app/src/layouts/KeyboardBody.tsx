import { useState, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** Between a focused field and the footer. */
const CLEARANCE = 32;

interface KeyboardBodyProps extends ScrollViewProps {
  footer: ReactNode;
  /** The height of what lies under the footer's buttons, which the keyboard may cover. */
  covered: number;
}

/** Keeps the focused field and the footer above the keyboard. */
export function KeyboardBody({ footer, covered, ...scroller }: KeyboardBodyProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={footerHeight + CLEARANCE} {...scroller} />
      <KeyboardStickyView
        offset={{ opened: covered }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height || footerHeight)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
