import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/layouts/Page.layout';
import { useRoutine } from '@/stores/routine.store';
import { AddProductSheet } from './AddProduct.sheet';
import { EmptyShelf } from './components/EmptyShelf';
import { Shelf } from './components/Shelf';

export function RoutineScreen() {
  const query = useRoutine();
  const [adding, setAdding] = useState(false);
  const [searching, setSearching] = useState(false);
  const isEmpty = query.data?.products.every(({ deletedAt }) => deletedAt !== null);

  const add = {
    icon: Plus,
    label: 'Add product',
    onPress() {
      // A search that stayed open could hide the new product.
      setSearching(false);
      setAdding(true);
    },
  };
  const actions = isEmpty === false && (
    <>
      <IconButton
        icon={searching ? X : Search}
        label={searching ? 'Close search' : 'Search products'}
        onPress={() => setSearching(!searching)}
      />
      <IconButton {...add} colour="accent-foreground" className="bg-accent" />
    </>
  );

  return (
    <>
      <Page title="Routine" scroll={isEmpty === true} actions={actions}>
        <Loaded query={query}>
          {(routine) =>
            isEmpty ? (
              <EmptyShelf action={add} />
            ) : (
              <Shelf routine={routine} searching={searching} />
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
