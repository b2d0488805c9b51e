import { render, screen } from '@testing-library/react-native';
import { LagChart } from './LagChart';

test('every average stands beside its days, at the other lags too', () => {
  const byLag = [
    { lag: 0, exposed: { mean: 3.4, logged: 46 }, others: { mean: 2.4, logged: 122 } },
    { lag: 1, exposed: { mean: 5, logged: 1 }, others: { mean: 2.6, logged: 98 } },
  ];
  render(<LagChart finding={{ factor: 'stress', lag: 0, byLag }} />);
  const [found, other] = screen.getAllByRole('img');
  expect(found).toHaveTextContent(/3\.446 days2\.4122 days/);
  expect(other).toHaveTextContent(/5\.01 day2\.698 days/);
});
