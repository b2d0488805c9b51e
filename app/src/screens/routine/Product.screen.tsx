import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { CATEGORY_NAMES, coursesOf, isInUse, type Product } from '@/domain/routine/product';
import type { Routine } from '@/domain/routine/reminder-slots';
import { Page } from '@/layouts/Page.layout';
import { useRoutine } from '@/stores/routine.store';
import { ChangeProductSheet, type Change } from './ChangeProduct.sheet';
import { AroundStartCard } from './components/AroundStartCard';
import { CourseList } from './components/CourseList';
import { PackCard } from './components/PackCard';
import { ProductActions } from './components/ProductActions';
import { ProductHero } from './components/ProductHero';
import { ProductReminders } from './components/ProductReminders';

export function ProductScreen({ route }: StaticScreenProps<{ productId: string }>) {
  const navigation = useNavigation();
  const query = useRoutine();
  const product = query.data?.products.find(
    ({ id, deletedAt }) => id === route.params.productId && !deletedAt,
  );

  if (query.data && product) {
    return <ProductDetail key={product.id} routine={query.data} product={product} />;
  }
  const toRoutine = () => navigation.navigate('Tabs', { screen: 'Routine' }, { pop: true });
  return (
    <Page title="Product">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={PackageX}
            tone="muted"
            title="No longer in your routine"
            text="This product has been deleted. Days that list it keep its name."
            action={{ label: 'Go to Routine', onPress: toRoutine }}
          />
        )}
      </Loaded>
    </Page>
  );
}

function ProductDetail({ routine, product }: { routine: Routine; product: Product }) {
  const navigation = useNavigation();
  const [change, setChange] = useState<Change | null>(null);
  const courses = coursesOf(routine.products, product.seriesId);
  const canRestart = product === courses[0] && !isInUse(product);

  function show({ id }: Product) {
    setChange(null);
    navigation.navigate('Product', { productId: id });
  }

  return (
    <>
      <Page
        title={CATEGORY_NAMES[product.category].one}
        actions={<IconButton icon={Pencil} label="Edit" onPress={() => setChange('edit')} />}
      >
        <ProductHero
          product={product}
          onRestart={canRestart ? () => setChange('restart') : undefined}
        />
        <PackCard product={product} onChange={setChange} />
        <ProductReminders routine={routine} product={product} />
        <AroundStartCard product={product} products={routine.products} />
        {courses.length > 1 && <CourseList courses={courses} shown={product} onShow={show} />}
        <ProductActions product={product} courses={courses} onStop={() => setChange('stop')} />
      </Page>
      {change && (
        <ChangeProductSheet
          change={change}
          product={product}
          products={routine.products}
          onSaved={show}
          onClose={() => setChange(null)}
        />
      )}
    </>
  );
}
