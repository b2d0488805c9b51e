import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SCORE_SCALE } from '@/domain/score';
import { usePalette } from './palette';
import { Heading } from './Text';

/** A resting face on a page with one square corner. */
export function Logo({
  size,
  colours,
}: {
  size: number;
  colours?: { page: string; face: string };
}) {
  const palette = usePalette();
  const { page, face } = colours ?? { page: palette.accent, face: palette['accent-foreground'] };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d="M24 0h18a6 6 0 0 1 6 6v18A24 24 0 1 1 24 0Z" fill={page} />
      <Path
        d="M11.5 20q4 4.5 8 0M28.5 20q4 4.5 8 0M19 32.5q5 4.5 10 0"
        fill="none"
        stroke={face}
        strokeWidth={2.8}
        strokeLinecap="round"
      />
      <Circle cx={37} cy={29} r={2.8} fill={SCORE_SCALE[3].fill} />
    </Svg>
  );
}

export function Wordmark({ size = 30 }: { size?: number }) {
  return (
    <View className="flex-row items-center" style={{ gap: size / 3 }}>
      <Logo size={size} />
      <Heading
        level={1}
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.25 }}
      >
        Skin Diary
      </Heading>
    </View>
  );
}
