import { AccessibilityInfo } from 'react-native';

/** Focuses the element, and hands the focus back once it has left the page. */
function lendFocus(element: HTMLElement) {
  // An entering view is hidden until its first frame.
  if (element.isConnected && !element.checkVisibility({ visibilityProperty: true })) {
    requestAnimationFrame(() => lendFocus(element));
    return;
  }
  const lender = document.activeElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });

  new MutationObserver((_changes, observer) => {
    if (element.isConnected) return;
    observer.disconnect();
    if (lender instanceof HTMLElement && document.activeElement === document.body)
      lender.focus({ preventScroll: true });
  }).observe(document.body, { childList: true, subtree: true });
}

/** Moves the keyboard's focus where a phone moves a screen reader's, which react-native-web lacks. */
export function installFocusEvents() {
  AccessibilityInfo.sendAccessibilityEvent = (view, type) => {
    if (type === 'focus' && view instanceof HTMLElement) lendFocus(view);
  };
}
