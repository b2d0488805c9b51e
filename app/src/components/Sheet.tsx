import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirm, useIsAsking } from './ask';
import { concealing, useConcealed } from './concealment';
import { IconButton } from './IconButton';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  /** Called once the person has closed it. The parent then unmounts it. */
  onClose(): void;
  /** Fills the screen. Otherwise the sheet is as high as its content. */
  tall?: boolean;
  /** Asks before closing, so that nothing typed is lost by accident. */
  unsaved?: boolean;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, tall, unsaved, footer, children }: SheetProps) {
  const sheet = useRef<BottomSheetRef>(null);
  const scroller = useRef<ScrollView>(null);
  const confirm = useConfirm();
  const concealed = useConcealed();
  const isAsking = useIsAsking();
  const belowStatusBar = useSafeAreaFrame().height - useSafeAreaInsets().top - 8;

  // Unmounting alone leaves iOS showing a frozen picture of the sheet, with the app stuck behind it.
  const isDismissed = useRef(false);
  useLayoutEffect(() => {
    const presented = sheet.current;
    return () => {
      if (Platform.OS === 'ios' && !isDismissed.current) presented?.dismiss().catch(() => {});
    };
  }, []);

  async function close() {
    const leave =
      !unsaved ||
      (await confirm({
        title: 'Discard your changes?',
        text: 'What you entered here hasn’t been saved.',
        tone: 'danger',
        confirm: 'Discard',
        cancel: 'Keep editing',
      }));
    if (leave) await sheet.current?.dismiss();
  }

  // Under a dialog it stays in sight, but a screen reader must skip it as it does the page.
  const part = (className?: string) => ({
    ...concealing(concealed || isAsking),
    className: concealing(concealed, className).className,
  });

  return (
    <BottomSheet
      ref={sheet}
      initialDetentIndex={0}
      detents={[tall ? 0.94 : 'auto']}
      maxContentHeight={tall ? undefined : belowStatusBar}
      cornerRadius={32}
      dismissible={!unsaved && !concealed}
      onDismissAttempt={concealed ? undefined : close}
      onDidDismiss={() => {
        isDismissed.current = true;
        onClose();
      }}
      scrollableRef={scroller}
      accessibilityOptions={{ paneTitle: concealed ? '' : title }}
      style={tall ? { flex: 1 } : { flexShrink: 1 }}
      header={
        <View {...part('flex-row items-center gap-3 px-5 pt-6 pb-3')}>
          <Heading variant="section" maxFontSizeMultiplier={1.5} className="flex-1">
            {title}
          </Heading>
          <IconButton icon={X} label="Close" onPress={close} />
        </View>
      }
      footer={footer ? <View {...part('gap-2 bg-overlay px-5 py-3')}>{footer}</View> : undefined}
    >
      <ScrollView
        ref={scroller}
        {...part()}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`gap-4 px-5 pt-1 ${footer ? 'pb-3' : 'pb-5 web:pb-safe-offset-5'}`}
      >
        {children}
      </ScrollView>
    </BottomSheet>
  );
}
