import Images from 'lucide-react-native/icons/images';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Loaded } from '@/components/Loaded';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { counted } from '@/domain/format';
import type { Placement } from '@/domain/photos/library';
import { Page } from '@/layouts/Page.layout';
import type { Placements } from '../hooks/usePlacements';
import { PlacementCard } from './PlacementCard';

interface PlacementListProps {
  placements: Placements;
  unreadable: number;
  onCrop(placement: Placement): void;
}

export function PlacementList({ placements, unreadable, onCrop }: PlacementListProps) {
  const { days, rows, added, progress, readyCount, error, addReady } = placements;
  if (progress !== null) {
    return (
      <Page title="Add photos">
        <Hero icon={Images} title="Adding your photos" text="Keep Skin Diary open until it’s done.">
          <Card className="p-5">
            <ProgressBar label="Cropping and encrypting" value={progress} />
          </Card>
        </Hero>
      </Page>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={readyCount > 0 ? `Add ${counted(readyCount, 'photo')}` : 'Add photos'}
        disabled={readyCount === 0}
        onPress={addReady}
      />
    </>
  );
  return (
    <Page title="Add photos" subtitle={`${readyCount} of ${rows.length} ready`} footer={footer}>
      {unreadable > 0 && added.length === 0 && (
        <Notice tone="warning" text={`${counted(unreadable, 'photo')} couldn’t be opened.`} />
      )}
      {added.length > 0 && (
        <Notice text={`${counted(added.length, 'photo')} added, ${rows.length} still to go.`} />
      )}
      <Loaded query={days}>
        {() =>
          rows.map((row) => (
            <PlacementCard
              key={row.placement.picture.uri}
              row={row}
              placements={placements}
              onCrop={() => onCrop(row.placement)}
            />
          ))
        }
      </Loaded>
    </Page>
  );
}
