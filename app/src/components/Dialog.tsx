import { Dialog as HeroDialog } from 'heroui-native/dialog';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View, type Text } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './Button';
import { useConcealed } from './concealment';
import { IconWell, type WellTone } from './Icon';
import { TapGuard } from './TapGuard';

const FADE_MS = 150;
const FADE = { entering: FadeIn.duration(FADE_MS), exiting: FadeOut.duration(FADE_MS) };

/** With less height than this, the icon makes way for the details. */
const ROOMY_HEIGHT = 580;

export interface DialogProps {
  title: string;
  text: string;
  icon?: LucideIcon;
  tone?: WellTone;
  /** More under the text. It is drawn at the app's root, so it can't use the diary's hooks. */
  details?: ReactNode;
  actions: readonly ButtonProps[];
  /** Puts the answers side by side after the details, where they can't be given by accident. */
  consent?: boolean;
  onDismiss(): void;
}

/** Open for as long as it is mounted. Screens reach it through `useAsk` and `useConfirm`. */
export function Dialog({
  title,
  text,
  icon,
  tone,
  details,
  actions,
  consent,
  onDismiss,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - 2 * Math.max(insets.top, insets.bottom, 16);
  if (useConcealed()) return null;

  const hasRoom = !details || maxHeight >= ROOMY_HEIGHT;
  const buttons = actions.map((action) => (
    <Button key={action.label} className={consent ? 'min-w-[48%] grow' : undefined} {...action} />
  ));
  return (
    <HeroDialog isOpen onOpenChange={onDismiss} className="absolute">
      {/* Not marked modal: its content is moved beside it, where VoiceOver then couldn't go. */}
      <HeroDialog.Portal>
        <HeroDialog.Overlay accessible={false} tabIndex={-1} />
        <HeroDialog.Content
          animation={FADE}
          isSwipeable={false}
          className="gap-5 dark:border dark:border-border"
          style={{ maxHeight }}
        >
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerClassName="gap-3">
            {icon && hasRoom && <IconWell icon={icon} tone={tone} size={48} round />}
            <Title text={title} />
            <HeroDialog.Description>{text}</HeroDialog.Description>
            {details}
            {consent && <TapGuard className="mt-1 flex-row flex-wrap gap-2">{buttons}</TapGuard>}
          </ScrollView>
          {!consent && <View className="gap-2">{buttons}</View>}
        </HeroDialog.Content>
      </HeroDialog.Portal>
    </HeroDialog>
  );
}

/** Takes a screen reader's focus once the dialog has faded in. */
function Title({ text }: { text: string }) {
  const title = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
    }, FADE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <HeroDialog.Title ref={title} className="font-bold text-xl">
      {text}
    </HeroDialog.Title>
  );
}
