import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { LoggedDay } from '@/domain/entry';
import type { Product } from '@/domain/routine/product';
import { SCORE_SCALE, scoreName } from '@/domain/score';
import { useToday } from '@/stores/clock';
import { DayHeading } from './DayHeading';
import { DayPreview } from './DayPreview';

interface LoggedSummaryProps {
  day: LoggedDay;
  products: Product[];
  onEdit(): void;
  children: ReactNode;
}

/** What Today shows once its day is saved. */
export function LoggedSummary({ day, products, onEdit, children }: LoggedSummaryProps) {
  const navigation = useNavigation();
  const { date, score, photos } = day;
  const { word, fill, ink } = SCORE_SCALE[score];
  const isToday = date === useToday();

  return (
    <>
      <View className="gap-3">
        <DayHeading date={date} title={isToday ? 'Today is logged' : 'This day is logged'} />
        <View
          accessible
          role="img"
          aria-label={scoreName(score)}
          className="min-h-25 flex-row items-center gap-4 rounded-3xl px-6 py-3"
          style={{ backgroundColor: fill }}
        >
          <Text
            allowFontScaling={false}
            className="font-bold text-[56px] leading-[68px]"
            style={{ color: ink }}
          >
            {score}
          </Text>
          <View className="flex-1">
            <Text variant="section" maxFontSizeMultiplier={1.4} style={{ color: ink }}>
              {word}
            </Text>
            <Text variant="small" style={{ color: ink }}>
              Saved on this phone
            </Text>
          </View>
          <CircleCheck size={28} color={ink} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Edit" icon={Pencil} variant="secondary" className="grow" onPress={onEdit} />
        {photos.length === 0 && (
          <Button
            label="Add photo"
            icon={Camera}
            variant="secondary"
            className="grow"
            onPress={() => navigation.navigate('Capture', { date, angle: 'front' })}
          />
        )}
      </View>
      {children}
      <DayPreview day={day} products={products} />
    </>
  );
}
