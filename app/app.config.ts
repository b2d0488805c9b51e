import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { releaseApiUrl } from './plugins/api-url';
import { phoneConfig } from './plugins/phone-config';
import { withoutDevClient } from './plugins/without-dev-client';

export default (): ExpoConfig => ({
  ...withoutDevClient(phoneConfig()),
  extra: { apiUrl: releaseApiUrl(process.env.API_URL) },
});
