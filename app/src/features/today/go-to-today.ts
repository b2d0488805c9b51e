import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { createStore } from 'zustand';

const calls = createStore(() => 0);

export const onGoToToday = calls.subscribe;

/** Opens the Today tab on today's date, whichever day it was left on. */
export function goToToday(navigation: { dispatch(action: NavigationAction): void }): void {
  calls.setState((count) => count + 1);
  navigation.dispatch(CommonActions.navigate('Tabs', { screen: 'Today' }, { pop: true }));
}
