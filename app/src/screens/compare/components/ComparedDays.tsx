import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Segmented } from '@/components/Segmented';
import { useZoom } from '@/components/Zoomable';
import type { Day } from '@/domain/day';
import {
  otherSide,
  SIDE_NAMES,
  SIDES,
  type Comparison,
  type Side,
} from '@/domain/photos/comparison';
import { PhotoDaySheet } from '@/features/photo/PhotoDay.sheet';
import { DayChoice } from './DayChoice';
import { MissingPhoto } from './MissingPhoto';
import { SideBySide } from './SideBySide';
import { Wipe } from './Wipe';

const VIEWS = [
  { value: 'sides', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
] as const;
const ZOOM_STEP = 1.6;

interface ComparedDaysProps {
  comparison: Comparison;
  onChoose(dates: Day[]): void;
}

/** The two photos, with the pickers of their days. */
export function ComparedDays({ comparison, onChoose }: ComparedDaysProps) {
  const zoom = useZoom();
  const [view, setView] = useState<'sides' | 'slider'>('sides');
  const [picking, setPicking] = useState<Side | null>(null);
  const missing = SIDES.filter((side) => !comparison[side].photo);
  const Photos = view === 'slider' && missing.length === 0 ? Wipe : SideBySide;

  function choose(side: Side, date: Day) {
    setPicking(null);
    onChoose([date, comparison[otherSide(side)].date]);
  }

  return (
    <>
      {missing.length === 0 && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Segmented
              label="View"
              role="radio"
              options={VIEWS}
              value={view}
              onChange={(next) => {
                zoom.reset();
                setView(next);
              }}
            />
          </View>
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoom.zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoom.zoomBy(ZOOM_STEP)} />
        </View>
      )}
      {missing.map((side) => (
        <MissingPhoto
          key={side}
          comparison={comparison}
          side={side}
          onChoose={(date) => choose(side, date)}
        />
      ))}
      <Card className="gap-1.5 p-2">
        <Photos comparison={comparison} zoom={zoom} />
        <View className="flex-row gap-1.5">
          {SIDES.map((side) => (
            <DayChoice
              key={side}
              side={side}
              day={comparison[side]}
              onPress={() => setPicking(side)}
            />
          ))}
        </View>
      </Card>
      {picking && (
        <PhotoDaySheet
          title={`${SIDE_NAMES[picking]} photo`}
          angle={comparison.angle}
          selected={comparison[picking].date}
          isDisabled={(date) => date === comparison[otherSide(picking)].date}
          onPick={({ date }) => choose(picking, date)}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
