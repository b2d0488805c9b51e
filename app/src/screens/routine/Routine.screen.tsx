import Droplets from 'lucide-react-native/icons/droplets';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/layouts/Page.layout';
import { useRoutine } from '@/stores/routine.store';
import { AddProductSheet } from './AddProduct.sheet';
import { Shelf } from './components/Shelf';

export function RoutineScreen() {
  const query = useRoutine();
  const [adding, setAdding] = useState(false);
  const add = { icon: Plus, label: 'Add product', onPress: () => setAdding(true) };
  const isEmpty = query.data?.products.every(({ deletedAt }) => deletedAt !== null);

  return (
    <>
      <Page
        title="Routine"
        scroll={isEmpty === true}
        actions={
          isEmpty === false && (
            <IconButton {...add} colour="accent-foreground" className="bg-accent" />
          )
        }
      >
        <Loaded query={query}>
          {(routine) =>
            isEmpty ? (
              <EmptyState
                icon={Droplets}
                title="No products yet"
                text="Add your creams, serums and medication to keep their start dates, reminders and expiry in one place."
                action={add}
              />
            ) : (
              <Shelf routine={routine} />
            )
          }
        </Loaded>
      </Page>
      {adding && query.data && (
        <AddProductSheet products={query.data.products} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
