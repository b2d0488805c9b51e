import BedDouble from 'lucide-react-native/icons/bed-double';
import Droplets from 'lucide-react-native/icons/droplets';
import Orbit from 'lucide-react-native/icons/orbit';
import Sun from 'lucide-react-native/icons/sun';
import { Card } from '@/components/Card';
import { ListRow, ListSection } from '@/components/List';
import { Overview } from '@/components/Overview';
import { phaseLabel, type CycleDay } from '@/domain/cycle/cycle';
import type { LoggedDay } from '@/domain/entry';
import { durationText } from '@/domain/format';

/** Weather, sleep and cycle, as far as they are known. */
export function Conditions({ day, cycleDay }: { day: LoggedDay; cycleDay: CycleDay | null }) {
  const { humidityPct, uvIndex, sleepMinutes } = day;
  const readings = [
    humidityPct !== null && { icon: Droplets, label: 'Humidity', value: `${humidityPct}%` },
    uvIndex !== null && {
      icon: Sun,
      label: 'Peak UV',
      value: String(Math.round(uvIndex * 10) / 10),
    },
    sleepMinutes !== null && { icon: BedDouble, label: 'Sleep', value: durationText(sleepMinutes) },
  ].filter((reading) => reading !== false);

  return (
    <>
      {readings.length > 0 && (
        <Card testID="conditions">
          <Overview items={readings} />
        </Card>
      )}
      {cycleDay?.phase && (
        <ListSection>
          <ListRow
            icon={Orbit}
            title={phaseLabel(cycleDay.phase)}
            description={`Cycle day ${cycleDay.number}${cycleDay.late ? ', later than estimated' : ''}`}
          />
        </ListSection>
      )}
    </>
  );
}
