import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { phoneConfig } from '../../app/plugins/phone-config';

export default (): ExpoConfig => {
  const config = phoneConfig({ name: 'Skin Diary Dev', id: 'app.skindiary.dev' });
  return {
    ...config,
    ios: {
      ...config.ios,
      // The bundle and the API come from a computer nearby, over http. Android's debug build allows that.
      infoPlist: {
        ...config.ios?.infoPlist,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    extra: { apiUrl: process.env.API_URL },
  };
};
