import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { useToast } from '@/components/toast';
import { counted } from '@/domain/format';
import { Page } from '@/layouts/Page.layout';
import { undoImport, type FinishedImport } from '@/services/csv';
import { useAction } from '@/stores/query';
import { DaysChart } from '../components/DaysChart';

export function DoneStep({ finished, onUndone }: { finished: FinishedImport; onUndone(): void }) {
  const navigation = useNavigation();
  const toast = useToast();
  const undo = useAction(undoImport);

  function takeBack() {
    undo.mutate(finished, {
      onSuccess() {
        toast('The import was undone.');
        onUndone();
      },
    });
  }

  const footer = (
    <>
      <Button label="Done" disabled={undo.isPending} onPress={navigation.goBack} />
      <Button label="Undo import" variant="tertiary" busy={undo.isPending} onPress={takeBack} />
    </>
  );
  return (
    <Page title="Import CSV" footer={footer}>
      <Hero
        icon={Check}
        title={`${counted(finished.days.length, 'day')} imported`}
        text="Your calendar and reports are up to date."
      >
        <DaysChart title="Added to your diary" days={finished.days} />
      </Hero>
    </Page>
  );
}
