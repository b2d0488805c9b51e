import { useNavigation } from '@react-navigation/native';
import Orbit from 'lucide-react-native/icons/orbit';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TitledText } from '@/components/TitledText';
import { cycleDayOf } from '@/domain/cycle/cycle';
import { useToday } from '@/stores/clock';
import { useCycles } from '@/stores/cycle.store';
import { useSettings } from '@/stores/settings.store';
import { CycleDial } from './CycleDial';
import { standingOf } from './standing';

const NOTHING_LOGGED = {
  title: 'No periods logged yet',
  detail: 'Log one to see your cycle day and estimated phase.',
};

export function CycleCard() {
  return useSettings((settings) => settings.cycleEnabled) ? <TodayInCycle /> : null;
}

function TodayInCycle() {
  const { navigate } = useNavigation();
  const { data } = useCycles();
  const place = cycleDayOf(data?.cycles ?? [], useToday());
  const { title, detail } = place ? standingOf(place) : NOTHING_LOGGED;

  return (
    <Card title="Cycle" testID="cycle-card" onPress={() => navigate('Cycle')}>
      {data && (
        <View className="flex-row items-center gap-4">
          {place?.phase ? (
            <CycleDial place={place} size={76}>
              <Text allowFontScaling={false} className="font-bold text-[20px] leading-[26px]">
                {place.number}
              </Text>
            </CycleDial>
          ) : (
            <IconWell icon={Orbit} size={56} round />
          )}
          <TitledText title={title} text={detail} />
        </View>
      )}
    </Card>
  );
}
