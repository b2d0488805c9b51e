import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Droplets from 'lucide-react-native/icons/droplets';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { use } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const ICONS: Record<string, LucideIcon> = {
  Today: Sun,
  Calendar: CalendarDays,
  Routine: Droplets,
  Progress: ChartNoAxesColumn,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="navigation"
      className="bg-background"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        className="flex-row rounded-t-3xl bg-surface px-2"
        style={{ paddingBottom: insets.bottom }}
      >
        {Object.entries(ICONS).map(([name, icon]) => {
          const active = state.routes[state.index]?.name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={active}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => {
                const target = state.routes.find((route) => route.name === name)?.key;
                navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
                navigation.navigate(name);
              }}
              className="h-16 flex-1 items-center justify-center gap-1 active:opacity-60"
            >
              <Icon
                icon={icon}
                size={24}
                colour={active ? 'accent' : 'muted'}
                strokeWidth={active ? 2.5 : 1.75}
              />
              {/* Five labels have no room to grow; a long press shows them large instead. */}
              <Text
                allowFontScaling={false}
                className={`text-[12px] leading-[16px] ${active ? 'font-bold text-accent' : 'font-medium text-muted'}`}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
