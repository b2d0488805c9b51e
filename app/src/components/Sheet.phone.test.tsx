import { act, render, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { NativeModules, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AskProvider } from './ask';
import { Dialog } from './Dialog';
import { PaletteProvider } from './palette';
import { Sheet } from './Sheet';

// The library's own JavaScript runs here, down to its native module.
jest.unmock('@lodev09/react-native-true-sheet/reanimated');

const { dismissByRef } = NativeModules.TrueSheetModule;

const wrapper = ({ children }) => (
  <GestureHandlerRootView>
    <PaletteProvider>
      <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
        <AskProvider>{children}</AskProvider>
      </HeroUINativeProvider>
    </PaletteProvider>
  </GestureHandlerRootView>
);

const viewsWith = (prop) =>
  screen.UNSAFE_root.findAll((view) => typeof view.type === 'string' && view.props[prop]);

function openSheet() {
  render(
    <Sheet title="New product" unsaved onClose={() => screen.rerender(<></>)}>
      {null}
    </Sheet>,
    { wrapper },
  );
}

beforeEach(() => {
  dismissByRef.mockClear();
  jest
    .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
    .mockReturnValue((view) => view && 7);
});

test('a sheet that is unmounted while open is taken off an iPhone’s screen', () => {
  openSheet();
  expect(dismissByRef).not.toHaveBeenCalled();
  screen.rerender(<></>);
  expect(dismissByRef.mock.calls).toEqual(Platform.OS === 'ios' ? [[7, true]] : []);
});

test('a sheet that was swiped away isn’t dismissed a second time', () => {
  openSheet();
  act(() => viewsWith('onDidDismiss')[0].props.onDidDismiss({}));
  expect(viewsWith('onDidDismiss')).toEqual([]);
  expect(dismissByRef).not.toHaveBeenCalled();
});

test('a dialog leaves no empty modal layer to hold VoiceOver', () => {
  render(<Dialog title="Delete this day?" text="" actions={[]} onDismiss={() => {}} />, {
    wrapper,
  });
  expect(screen.getByText('Delete this day?')).toBeTruthy();
  expect(viewsWith('accessibilityContainerViewIsModal')).toHaveLength(0);
});
