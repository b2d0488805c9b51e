import { createControls, createFakeBilling } from '@skin-diary/stand-ins';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from '@/App';
import { createDevice } from '@/native/device';
import { addStoreMenu } from './store-menu';

const API_PORT = 3000;

// Unless told otherwise, the API runs on the computer that serves this bundle.
const { hostUri = 'localhost', extra } = Constants.expoConfig ?? {};
const apiUrl = extra?.apiUrl ?? `http://${new URL(`http://${hostUri}`).hostname}:${API_PORT}`;

const controls = createControls();
void addStoreMenu(controls);

registerRootComponent(createApp(createDevice({ apiUrl, billing: createFakeBilling(controls) })));
