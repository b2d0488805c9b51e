import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO } from '@/domain/logo';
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
    <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <Path d={LOGO.page} fill={page} />
      <Path
        d={LOGO.face}
        fill="none"
        stroke={face}
        strokeWidth={LOGO.faceStroke}
        strokeLinecap="round"
      />
      <Circle {...LOGO.spot} />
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
