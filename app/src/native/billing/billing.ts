import { Platform } from 'react-native';
import type { Billing } from '@/ports/billing';
import { requireStore } from '../../../modules/store-billing';
import { createAppStoreBilling } from './app-store';
import { createPlayBilling } from './play-store';

export function createStoreBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireStore())
    : createPlayBilling(requireStore());
}
