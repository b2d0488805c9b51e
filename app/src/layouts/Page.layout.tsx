import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';

const GAP = 16;

interface PageProps extends HeaderProps {
  /** The main action. It stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** `false` gives the children the bare space under the header, for a list or a camera. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen. Above the tabs it has a Back button. */
export function Page({ footer, scroll = true, children, ...header }: PageProps) {
  const navigation = use(NavigationContext);
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = tabBarHeight !== undefined;
  const homeBar = isTab ? 0 : insets.bottom;
  const goBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : undefined;

  return (
    <View role="main" className="flex-1 bg-background">
      <Header onBack={goBack} {...header} />
      {scroll ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + 2 * GAP}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            gap: GAP,
            padding: GAP,
            paddingBottom: GAP + (footer ? 0 : homeBar),
          }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1" style={{ paddingBottom: footer ? 0 : homeBar }}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? homeBar }}>
          <View
            className="gap-2 bg-background px-4 pt-2"
            style={{ paddingBottom: 12 + homeBar }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
