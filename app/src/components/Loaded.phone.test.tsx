import { fireEvent, render, screen } from '@testing-library/react-native';
import { rangeRefusal } from '@/domain/report/range';
import { Loaded } from './Loaded';
import { PaletteProvider } from './palette';

function show(error, otherDates?) {
  const refetch = jest.fn();
  render(
    <Loaded query={{ error, refetch }} otherDates={otherDates}>
      {() => null}
    </Loaded>,
    { wrapper: PaletteProvider },
  );
  return refetch;
}

test.each([
  ['2027-01-20', '2027-01-10', 'The last day can’t be before the first.'],
  ['2026-01-10', '2027-01-10', 'This period has 366 days. The limit is 365.'],
])('%s to %s is explained, and leads to other dates and no retry', (from, to, reason) => {
  const onPress = jest.fn();
  show(rangeRefusal({ from, to }), { label: 'Choose other dates', onPress });
  expect(screen.getByText(reason)).toBeVisible();
  fireEvent.press(screen.getByRole('button'));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a read that failed can be tried again', () => {
  const refetch = show(new Error('disk I/O error'));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});
