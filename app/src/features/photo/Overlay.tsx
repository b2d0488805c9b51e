import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { useFormat } from '@/stores/context';
import { useEarlierPhoto } from '@/stores/photo.store';
import { SealedPhoto } from './SealedPhoto';

const GUIDES: Record<Angle, { hint: string; midline: string }> = {
  front: { hint: 'Fill the guide, in even light', midline: 'M150 62V318' },
  left: { hint: 'Turn your left side to the camera', midline: 'M150 62C66 120 66 260 150 318' },
  right: { hint: 'Turn your right side to the camera', midline: 'M150 62C234 120 234 260 150 318' },
};

interface OverlayProps {
  date: Day;
  angle: Angle;
  /** Photos are stored unmirrored, so the overlay is flipped to match a mirrored preview. */
  mirrored: boolean;
}

/** The previous photo of this angle at 30%, or a framing guide when there is none. */
export function Overlay({ date, angle, mirrored }: OverlayProps) {
  const format = useFormat();
  const { data: earlier, isPending } = useEarlierPhoto(date, angle);
  if (isPending) return null;

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-end p-3">
      <View className="absolute inset-0" style={{ transform: [{ scaleX: mirrored ? -1 : 1 }] }}>
        {earlier ? (
          <SealedPhoto
            filePath={earlier.filePath}
            size="full"
            label="Previous photo"
            className="h-full rounded-none bg-transparent opacity-30"
          />
        ) : (
          <View accessible role="img" aria-label="Framing guide" className="flex-1">
            <Svg width="100%" height="100%" viewBox="0 0 300 400">
              <G fill="none" stroke="#ffffff" strokeLinecap="round">
                <Ellipse cx={150} cy={190} rx={96} ry={128} strokeWidth={2.5} opacity={0.9} />
                <Path
                  d={`${GUIDES[angle].midline}M56 172H244`}
                  strokeWidth={1.5}
                  strokeDasharray="2 8"
                  opacity={0.8}
                />
              </G>
            </Svg>
          </View>
        )}
      </View>
      <View className="rounded-2xl bg-black/70 px-3 py-1.5">
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.4}
          className="text-center font-medium text-white"
        >
          {earlier
            ? `Line up with your photo from ${format.day(earlier.date, 'short')}`
            : GUIDES[angle].hint}
        </Text>
      </View>
    </View>
  );
}
