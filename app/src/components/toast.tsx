import { useToast as useHeroToast } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { whenRevealed } from './concealment';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short message that passes by itself: what was just done, or why it failed. */
export function useToast() {
  const { toast } = useHeroToast();
  return useCallback(
    (text: string, kind: 'done' | 'failed' = 'done') => {
      whenRevealed(() => {
        AccessibilityInfo.announceForAccessibility(text);
        toast.hide('all');
        toast.show({
          duration: kind === 'done' ? 3000 : 7000,
          component: () => (
            <View
              role="alert"
              className="pointer-events-none absolute inset-x-0 top-16 flex-row items-center gap-3 rounded-3xl bg-foreground px-4 py-3"
            >
              <Icon icon={kind === 'done' ? CircleCheck : CircleAlert} colour="background" />
              <Text variant="small" className="flex-1 font-medium text-background">
                {text}
              </Text>
            </View>
          ),
        });
      });
    },
    [toast],
  );
}
