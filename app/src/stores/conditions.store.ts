import { turnSleepOn } from '@/services/sleep';
import { turnWeatherOff, turnWeatherOn } from '@/services/weather';
import { useAction } from './query';

export function useTurnWeatherOn() {
  return useAction(turnWeatherOn);
}

export function useTurnWeatherOff() {
  return useAction(turnWeatherOff);
}

export function useTurnSleepOn() {
  return useAction(turnSleepOn);
}
