import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { KeyboardBody } from './KeyboardBody';

const GAP = 16;
export const TAB_BAR_HEIGHT = 64;

interface PageProps extends HeaderProps {
  /** The main action. It stays in view. */
  footer?: ReactNode;
  /** `false` gives the children the bare space under the header, for a list or a camera. */
  scroll?: boolean;
  /** For a page with text fields of its own, outside any sheet. */
  keyboard?: boolean;
  children: ReactNode;
}

/** The frame of every screen. Above the tabs it has a Back button. */
export function Page({ footer, scroll = true, keyboard, children, ...header }: PageProps) {
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();

  const isTab = navigation?.getState().type === 'tab';
  const homeBar = isTab ? 0 : insets.bottom;
  const underBody = footer ? 0 : homeBar;
  const goBack = !isTab && navigation?.canGoBack() ? () => navigation.goBack() : undefined;

  const scroller = {
    tabIndex: 0,
    // Touches in a sheet pass through the page that holds it.
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, gap: GAP, padding: GAP, paddingBottom: GAP + underBody },
    children,
  } as const;
  const bar = footer ? (
    <View className="gap-2 bg-background px-4 pt-2" style={{ paddingBottom: 12 + homeBar }}>
      {footer}
    </View>
  ) : null;

  return (
    <View role="main" className="flex-1 bg-background">
      <Header onBack={goBack} {...header} />
      {keyboard ? (
        <KeyboardBody
          {...scroller}
          footer={bar}
          covered={insets.bottom + (isTab ? TAB_BAR_HEIGHT : 0)}
        />
      ) : (
        <>
          {scroll ? (
            <ScrollView {...scroller} />
          ) : (
            <View className="flex-1" style={{ paddingBottom: underBody }}>
              {children}
            </View>
          )}
          {bar}
        </>
      )}
    </View>
  );
}
