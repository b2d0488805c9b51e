import { ProductScreen } from '@/screens/routine/Product.screen';
import { RemindersScreen } from '@/screens/routine/Reminders.screen';

export const routineRoutes = {
  Product: { screen: ProductScreen, linking: 'product/:productId' },
  Reminders: { screen: RemindersScreen, linking: 'reminders' },
};
