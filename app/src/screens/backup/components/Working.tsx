import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { ProgressBar } from '@/components/ProgressBar';
import { Page } from '@/layouts/Page.layout';

const WORDING = {
  export: {
    page: 'Export backup',
    title: 'Creating your backup',
    text: 'Keep Skin Diary open until it’s ready.',
    step: 'Encrypting entries and photos',
  },
  import: {
    page: 'Import backup',
    title: 'Opening your backup',
    text: 'Nothing changes until you confirm.',
    step: 'Checking entries and photos',
  },
};

interface WorkingProps {
  on: keyof typeof WORDING;
  progress: number;
  onCancel(): void;
}

export function Working({ on, progress, onCancel }: WorkingProps) {
  const { page, step, ...hero } = WORDING[on];
  return (
    <Page title={page} footer={<Button label="Cancel" variant="tertiary" onPress={onCancel} />}>
      <Hero icon={ShieldCheck} {...hero}>
        <Card className="p-5">
          <ProgressBar label={step} value={progress} />
        </Card>
      </Hero>
    </Page>
  );
}
