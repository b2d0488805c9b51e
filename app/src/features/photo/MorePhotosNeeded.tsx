import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { counted } from '@/domain/format';
import { useToday } from '@/stores/clock';

interface MorePhotosNeededProps {
  have: number;
  needed: number;
  text: string;
  /** In place of the way to today's entry. */
  action?: ButtonProps;
}

/** An empty state with a frame for each photo needed, ticked for those already taken. */
export function MorePhotosNeeded({ have, needed, text, action }: MorePhotosNeededProps) {
  const { navigate } = useNavigation();
  const date = useToday();
  const frames = Array.from({ length: needed }, (_, index) => (
    <View
      key={index}
      className={`h-24 w-18 items-center justify-center rounded-2xl ${index < have ? 'bg-accent' : 'border-2 border-dashed border-separator'}`}
    >
      {index < have ? (
        <Icon icon={Check} size={28} colour="accent-foreground" />
      ) : (
        <Icon icon={Camera} size={24} colour="muted" />
      )}
    </View>
  ));

  return (
    <EmptyState
      art={<View className="mb-2 flex-row gap-2">{frames}</View>}
      title={`${counted(needed - have, 'more photo')} needed`}
      text={text}
      action={action ?? { label: 'Open today’s entry', onPress: () => navigate('Entry', { date }) }}
    />
  );
}
