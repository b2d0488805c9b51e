import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RecoveryScreen } from '@/screens/recovery/Recovery.screen';
import { restoreRoutes } from './routes/backup.routes';

/** The screens that work without an open diary. */
export const RecoveryStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Recovery: RecoveryScreen, ...restoreRoutes },
});
