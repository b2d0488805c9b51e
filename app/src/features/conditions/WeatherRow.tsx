export function WeatherRow() {
  return null;
}
