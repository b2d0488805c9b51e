import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { PlaybackEvent } from '@/domain/photos/timelapse';

const PAUSE = { label: 'Pause', icon: Pause };
const PLAY = { label: 'Play', icon: Play };
const REPLAY = { label: 'Replay', icon: RotateCcw };

interface TransportProps {
  isPlaying: boolean;
  atStart: boolean;
  atEnd: boolean;
  send(event: PlaybackEvent): void;
}

export const Transport = memo(function Transport({
  isPlaying,
  atStart,
  atEnd,
  send,
}: TransportProps) {
  const start = atEnd ? REPLAY : PLAY;
  return (
    <View className="mt-1 flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        disabled={atStart}
        className="size-12"
        onPress={() => send({ type: 'step', by: -1 })}
      />
      <Button
        {...(isPlaying ? PAUSE : start)}
        className="flex-1"
        onPress={() => send({ type: isPlaying ? 'pause' : 'play' })}
      />
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        disabled={atEnd}
        className="size-12"
        onPress={() => send({ type: 'step', by: 1 })}
      />
    </View>
  );
});
