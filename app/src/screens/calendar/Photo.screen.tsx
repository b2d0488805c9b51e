import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import type { Day } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { useDayDetail } from '@/stores/calendar.store';
import { PhotoViewer } from './components/day/PhotoViewer';

export function PhotoScreen({ route }: StaticScreenProps<{ date: Day; angle: Angle }>) {
  const navigation = useNavigation();
  const query = useDayDetail(route.params.date);
  const close = () => navigation.goBack();

  return (
    <View role="main" className="flex-1 bg-background">
      <Loaded query={query}>
        {({ day }) => {
          const photo = day?.photos.find(({ angle }) => angle === route.params.angle);
          return day && photo ? (
            <PhotoViewer
              day={day}
              photo={photo}
              onAngle={(angle) => navigation.setParams({ angle })}
              onClose={close}
            />
          ) : (
            <EmptyState
              icon={ImageOff}
              title="There is no photo here"
              text="It may have been deleted."
              action={{ label: 'Go back', onPress: close }}
            />
          );
        }}
      </Loaded>
    </View>
  );
}
