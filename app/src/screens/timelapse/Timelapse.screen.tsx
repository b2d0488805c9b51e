import { useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { lastDays } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { FEWEST_FRAMES } from '@/domain/photos/timelapse';
import { AnglePicker } from '@/features/photo/AnglePicker';
import { RangePicker } from '@/features/range/RangePicker';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { usePhotos } from '@/stores/photo-days.store';
import { Player } from './components/Player';
import { TooFewPhotos } from './components/TooFewPhotos';

const PRESETS = [30, 90, 365];

export function TimelapseScreen() {
  const [range, setRange] = useState(lastDays(90, useToday()));
  const [angle, setAngle] = useState<Angle>('front');
  const query = usePhotos(range, angle);

  return (
    <Page title="Timelapse" actions={<AnglePicker value={angle} onChange={setAngle} />}>
      <RangePicker value={range} onChange={setRange} presets={PRESETS} />
      <Loaded query={query}>
        {(photos) =>
          photos.length < FEWEST_FRAMES ? (
            <TooFewPhotos found={photos.length} angle={angle} onWiden={setRange} />
          ) : (
            <Player key={[angle, range.from, range.to, photos.length].join()} photos={photos} />
          )
        }
      </Loaded>
    </Page>
  );
}
