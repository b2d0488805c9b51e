import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/components/palette';
import { phaseSpans, type CycleDay } from '@/domain/cycle/cycle';
import { daysBetween } from '@/domain/day';
import { usePhaseColours } from './usePhaseColours';

interface CycleDialProps {
  place: CycleDay;
  size: number;
  /** Centred in the dial. */
  children: ReactNode;
}

const DOT_SPACING = 9;

/** The cycle as a ring of phases, clockwise from the top, with a mark on the day. */
export function CycleDial({ place: { cycle, number, phase }, size, children }: CycleDialProps) {
  const palette = usePalette();
  const colourOf = usePhaseColours();
  const band = Math.max(6, size * 0.06);
  const middle = size / 2;
  const radius = middle - band * 1.1;
  const dayAngle = (2 * Math.PI) / cycle.length;
  const dayWidth = radius * dayAngle;

  const point = (days: number, distance = radius) => ({
    cx: middle + distance * Math.sin(days * dayAngle),
    cy: middle - distance * Math.cos(days * dayAngle),
  });
  function arc(from: number, to: number) {
    // Round caps reach past the ends, so each arc stops short of its neighbours.
    const inset = Math.min((band * 0.65) / dayWidth, (to - from) * 0.49);
    const [start, end] = [point(from + inset), point(to - inset)];
    const isLarge = (to - from - 2 * inset) * dayAngle > Math.PI;
    return `M${start.cx} ${start.cy}A${radius} ${radius} 0 ${Number(isLarge)} 1 ${end.cx} ${end.cy}`;
  }
  const mark = point(Math.min(number, cycle.length) - 0.5);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        {phase === null ? (
          <Circle
            {...point(0, 0)}
            r={radius}
            fill="none"
            stroke={palette['surface-tertiary']}
            strokeWidth={band}
          />
        ) : (
          <>
            {phaseSpans(cycle).map((span) => (
              <Path
                key={span.phase}
                d={arc(daysBetween(cycle.start, span.from), daysBetween(cycle.start, span.to) + 1)}
                fill="none"
                stroke={colourOf(span.phase)}
                strokeWidth={band}
                strokeLinecap="round"
              />
            ))}
            {size > 100 &&
              dayWidth >= DOT_SPACING &&
              Array.from({ length: cycle.length }, (_, day) => (
                <Circle
                  key={day}
                  {...point(day + 0.5, radius - band * 1.5)}
                  r={2}
                  fill={palette[day < number ? 'separator' : 'surface-tertiary']}
                />
              ))}
            <Circle {...mark} r={band * 1.1} fill={palette.surface} />
            <Circle
              {...mark}
              r={band * 0.68}
              fill={palette.surface}
              stroke={colourOf(phase)}
              strokeWidth={band * 0.42}
            />
          </>
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
