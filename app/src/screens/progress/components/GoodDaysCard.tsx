import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Gauge } from '@/components/Gauge';
import { Overview } from '@/components/Overview';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import { RECENT_DAYS, type Progress } from '@/domain/progress';
import { goodDaysBasis } from '@/domain/report/wording';
import { meanText, percentText } from '@/domain/score';
import { goToToday } from '@/features/today/go-to-today';

export function GoodDaysCard({ progress }: { progress: Progress }) {
  const navigation = useNavigation();
  const { goodPercent, logged, mean, daysLogged, photos } = progress;
  const basis = goodDaysBasis(progress);
  const spoken = logged === 0 ? 'none logged' : `${percentText(goodPercent)}, ${basis}`;

  return (
    <Card className="pt-5">
      <View className="items-center gap-2">
        <Gauge
          size={200}
          value={(goodPercent ?? 0) / 100}
          label={`Good days in the last ${RECENT_DAYS} days: ${spoken}`}
        >
          <Text
            allowFontScaling={false}
            className={`font-bold text-[48px] leading-[54px] ${logged === 0 ? 'text-muted' : ''}`}
          >
            {percentText(goodPercent)}
          </Text>
          <Text maxFontSizeMultiplier={1.3} className="font-semibold text-[17px] leading-[22px]">
            good days
          </Text>
          <Text maxFontSizeMultiplier={1.3} className="text-[13px] leading-[18px] text-muted">
            last {RECENT_DAYS} days
          </Text>
        </Gauge>
        <Text variant="small" className="text-center text-muted">
          {logged === 0 ? 'A good day is one you score 1 or 2.' : `${basis} scored 1 or 2`}
        </Text>
      </View>
      {logged === 0 && (
        <Button label="Log today" icon={Plus} onPress={() => goToToday(navigation)} />
      )}
      <Overview
        items={[
          { value: `${daysLogged}`, label: 'Days logged', caption: 'in all' },
          { value: meanText(mean), label: 'Average', caption: `of ${counted(logged, 'day')}` },
          { value: `${photos}`, label: 'Photos', caption: 'in all' },
        ]}
      />
    </Card>
  );
}
