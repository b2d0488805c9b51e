import {
  StackActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import { FutureDay } from '@/components/FutureDay';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { isUpcoming, type Day } from '@/domain/day';
import { ANGLES, type Angle } from '@/domain/photos/photo';
import { CameraAccess } from '@/features/camera/CameraAccess';
import { Page } from '@/layouts/Page.layout';
import { usePaidOpen } from '@/stores/access';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useDayForm } from '@/stores/draft.store';
import { Camera } from './components/Camera';

export function CaptureScreen({ route }: StaticScreenProps<{ date: Day; angle: Angle }>) {
  const { date, angle } = route.params;
  const navigation = useNavigation();
  const sidesOpen = usePaidOpen();
  const inView = useIsFocused();
  const header = { title: 'Photo', subtitle: useFormat().day(date, 'heading') };
  const form = useDayForm(date);
  const isAhead = isUpcoming(date, useToday(), form.data?.saved);
  const taken = form.data?.values.photos ?? [];
  const missing = ANGLES.find(
    (other) => other !== angle && !taken.some((shot) => shot.angle === other),
  );

  // Without a subscription the paywall goes on top, so that Back returns to the front photo.
  const turnTo = (other: Angle) =>
    sidesOpen || other === 'front'
      ? navigation.navigate('Capture', { date, angle: other })
      : navigation.dispatch(StackActions.push('Capture', { date, angle: other }));
  const leave = () => {
    const cameras = navigation.getState()?.routes.filter(({ name }) => name === 'Capture');
    navigation.dispatch(StackActions.pop(cameras?.length));
  };

  if (isAhead) {
    return (
      <Page {...header}>
        <Loaded query={form}>{() => <FutureDay onBack={leave} />}</Loaded>
      </Page>
    );
  }
  return (
    <Page
      {...header}
      scroll={false}
      actions={
        <IconButton
          icon={ImagePlus}
          label="Choose from library"
          onPress={() =>
            navigation.dispatch(StackActions.replace('LibraryPhotos', { date, angle }))
          }
        />
      }
    >
      <CameraAccess purpose="photograph your skin">
        <View className="flex-1 gap-3 px-4 py-3">
          {inView && (
            <Camera
              key={date}
              date={date}
              angle={angle}
              next={sidesOpen ? missing : undefined}
              onTurn={turnTo}
              onKept={(next) => (next ? turnTo(next) : leave())}
            />
          )}
        </View>
      </CameraAccess>
    </Page>
  );
}
