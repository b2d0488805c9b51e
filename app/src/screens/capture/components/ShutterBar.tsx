import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { Settings } from '@/domain/settings';
import { TIMER_SECONDS, type SelfTimer } from '../hooks/useSelfTimer';

interface ShutterBarProps {
  ready: boolean;
  timer: SelfTimer;
  facing: Settings['cameraFacing'];
  onFace(facing: Settings['cameraFacing']): void;
}

export function ShutterBar({ ready, timer, facing, onFace }: ShutterBarProps) {
  const counting = timer.secondsLeft !== null;
  const other = facing === 'front' ? 'back' : 'front';
  return (
    <View className="flex-row items-center justify-evenly">
      <Pressable
        role="switch"
        aria-label={`${TIMER_SECONDS}-second timer`}
        aria-checked={timer.enabled}
        onPress={() => timer.setEnabled(!timer.enabled)}
        className={`size-12 items-center justify-center rounded-full active:opacity-60 ${timer.enabled ? 'bg-accent' : 'bg-default'}`}
      >
        <Icon icon={Timer} colour={timer.enabled ? 'accent-foreground' : 'foreground'} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={counting ? 'Stop the timer' : 'Take photo'}
        disabled={!ready}
        onPress={timer.press}
        className={`size-18 items-center justify-center rounded-full border-4 border-accent active:scale-95 ${ready ? '' : 'opacity-40'}`}
      >
        <View className={`bg-accent ${counting ? 'size-7 rounded-md' : 'size-14 rounded-full'}`} />
      </Pressable>
      <IconButton
        icon={SwitchCamera}
        label={`Switch to the ${other} camera`}
        className="size-12"
        onPress={() => onFace(other)}
      />
    </View>
  );
}
