import { ProductScreen } from '@/screens/routine/Product.screen';

export const routineRoutes = {
  Product: { screen: ProductScreen, linking: 'product/:productId' },
};
