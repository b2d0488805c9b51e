import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { explain } from '@/domain/problem';
import { announce } from './concealment';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  accent: { icon: Info, ground: 'bg-accent-soft' },
  warning: { icon: TriangleAlert, ground: 'bg-warning-soft' },
  danger: { icon: CircleAlert, ground: 'bg-danger-soft' },
};

interface NoticeProps {
  title?: string;
  text: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A banner within the page. */
export function Notice({ title, text, tone = 'accent', icon, action }: NoticeProps) {
  useEffect(() => {
    if (tone === 'danger') announce(title ? `${title}. ${text}` : text);
  }, [title, text, tone]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-2xl px-4 py-3 ${TONES[tone].ground}`}
    >
      <Icon icon={icon ?? TONES[tone].icon} colour={tone} />
      <View className="flex-1 items-start">
        {title !== undefined && (
          <Text variant="small" className="font-semibold">
            {title}
          </Text>
        )}
        <Text variant="small">{text}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mt-1 -mb-3 min-h-11 min-w-11 justify-center active:opacity-60"
          >
            <Text variant="small" className="font-bold underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

/** Says why an action failed. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="danger" text={explain(error)} /> : null;
}
