import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { PhotoFrame } from '@/components/PhotoFrame';
import type { DatedPhoto } from '@/domain/photos/photo';
import { usePlayback } from '../hooks/usePlayback';
import { FrameCaption } from './FrameCaption';
import { FrameLayer } from './FrameLayer';
import { Scrubber } from './Scrubber';
import { Transport } from './Transport';

export function Player({ photos }: { photos: readonly DatedPhoto[] }) {
  const [{ mode, position, shown, frames }, send] = usePlayback(photos.length);
  // The beat only swaps two layers. Adding the next one and dropping the last can follow it.
  const layers = useDeferredValue(frames);
  const inView = shown && photos[shown.index];

  return (
    <>
      <View testID="stage" className="min-h-56 grow">
        <PhotoFrame>
          {layers.map((frame) => {
            const photo = photos[frame.index];
            return (
              photo && (
                <FrameLayer
                  key={frame.key}
                  photo={photo}
                  index={frame.index}
                  size={frame.size}
                  isShown={frame.index === shown?.index && frame.size === shown.size}
                  send={send}
                />
              )
            );
          })}
          {inView && <FrameCaption date={inView.date} score={inView.score} />}
        </PhotoFrame>
      </View>
      <Card className="gap-1 py-3">
        <Scrubber photos={photos} position={position} send={send} />
        <Transport
          isPlaying={mode === 'playing'}
          atStart={position === 0}
          atEnd={position === photos.length - 1}
          send={send}
        />
      </Card>
    </>
  );
}
