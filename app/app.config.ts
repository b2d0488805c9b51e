import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { releaseApiUrl } from './plugins/api-url';
import { phoneConfig } from './plugins/phone-config';

export default (): ExpoConfig => ({
  ...phoneConfig(),
  extra: { apiUrl: releaseApiUrl(process.env.API_URL) },
});
