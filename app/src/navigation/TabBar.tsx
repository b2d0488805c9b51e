import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Droplets from 'lucide-react-native/icons/droplets';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TAB_BAR_HEIGHT } from '@/layouts/Page.layout';

const ICONS: Record<string, LucideIcon> = {
  Today: Sun,
  Calendar: CalendarDays,
  Routine: Droplets,
  Progress: ChartNoAxesColumn,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" className="bg-background">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl bg-surface px-2"
        style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            target={key}
            name={name}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  target: string;
  name: string;
  active: boolean;
}

const Tab = memo(function Tab({ target, name, active, navigation }: TabProps) {
  const icon = ICONS[name];
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={active}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(name);
      }}
      className="flex-1 items-center justify-center gap-1 active:opacity-60"
    >
      {icon && (
        <Icon
          icon={icon}
          size={24}
          colour={active ? 'accent' : 'muted'}
          strokeWidth={active ? 2.5 : 1.75}
        />
      )}
      {/* Five labels have no room to grow; a long press shows them large instead. */}
      <Text
        allowFontScaling={false}
        className={`text-[12px] leading-[16px] ${active ? 'font-bold text-accent' : 'font-medium text-muted'}`}
      >
        {name}
      </Text>
    </Pressable>
  );
});
