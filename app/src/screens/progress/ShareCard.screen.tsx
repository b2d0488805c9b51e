import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Segmented } from '@/components/Segmented';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { useProgress } from '@/stores/progress.store';
import { CardPreview } from './share/CardPreview';
import { LOOKS, type Look } from './share/looks';
import { PhotoOptions } from './share/PhotoOptions';
import { StoryCard } from './share/StoryCard';
import { useCardExport } from './share/useCardExport';
import { useCardPhotos } from './share/useCardPhotos';

const LOOK_OPTIONS = LOOKS.map((look) => ({ value: look, label: look.name }));

export function ShareCardScreen() {
  const today = useToday();
  const query = useProgress(today);
  const { card, share, sharing } = useCardExport(today);
  const [look, setLook] = useState<Look>(LOOKS[0]);
  const photos = useCardPhotos();

  return (
    <Page
      title="Share card"
      footer={
        <Button
          label="Share image"
          icon={Share}
          disabled={!query.data || !photos.ready}
          busy={sharing}
          onPress={share}
        />
      }
    >
      <Loaded query={query}>
        {(progress) => (
          <>
            <CardPreview ref={card}>
              <StoryCard progress={progress} look={look} photos={photos} />
            </CardPreview>
            <Segmented
              label="Colours"
              role="radio"
              options={LOOK_OPTIONS}
              value={look}
              onChange={setLook}
            />
            <PhotoOptions photos={photos} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
