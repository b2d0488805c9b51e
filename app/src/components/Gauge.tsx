import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from './palette';

const SWEEP = 1.5 * Math.PI;
const START = 0.75 * Math.PI;

interface GaugeProps {
  /** 0 to 1. */
  value: number;
  label: string;
  /** The width. The open side makes it a little less high. */
  size: number;
  colours?: { arc: string; track: string };
  /** Centred in the dial. */
  children: ReactNode;
}

/** A 270° dial, open at the bottom. */
export function Gauge({ value, label, size, colours, children }: GaugeProps) {
  const palette = usePalette();
  const { arc, track } = colours ?? { arc: palette.accent, track: palette['surface-tertiary'] };
  const strokeWidth = size * 0.07;
  const radius = (size - strokeWidth) / 2;
  const height = Math.ceil(size / 2 + radius * Math.sin(START) + strokeWidth / 2);

  const point = (angle: number) =>
    `${size / 2 + radius * Math.cos(START + angle)} ${size / 2 + radius * Math.sin(START + angle)}`;
  const stroke = (angle: number, colour: string) => (
    <Path
      d={`M${point(0)}A${radius} ${radius} 0 ${angle > Math.PI ? 1 : 0} 1 ${point(angle)}`}
      fill="none"
      stroke={colour}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );

  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height }}>
      <Svg width={size} height={height}>
        {stroke(SWEEP, track)}
        {value > 0 && stroke(SWEEP * value, arc)}
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingTop: size - height }}
      >
        {children}
      </View>
    </View>
  );
}
