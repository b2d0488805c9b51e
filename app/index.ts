import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/App';
import { createStoreBilling } from '@/native/billing/billing';
import { createDevice } from '@/native/device';

const device = createDevice({
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  billing: createStoreBilling(),
});

registerRootComponent(createApp(device));
