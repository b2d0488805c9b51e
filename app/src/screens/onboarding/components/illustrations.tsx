import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { usePalette } from '@/components/palette';
import { SCORE_SCALE, SCORES, type Score } from '@/domain/score';

/** Ups and downs: a steady fall would promise that keeping a diary clears the skin. */
const SAMPLE_WEEKS: Score[] = [2, 1, 2, 3, 3, 4, 5, 4, 3, 2, 2, 1, 1, 2, 2, 3, 4, 3, 2, 2, 1];

function Canvas({ children }: { children: ReactNode }) {
  const { accent } = usePalette();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 280">
      <Circle cx={160} cy={140} r={128} fill={accent} opacity={0.1} />
      {children}
    </Svg>
  );
}

export function TwoTaps() {
  const palette = usePalette();
  return (
    <Canvas>
      <Rect x={50} y={30} width={220} height={134} rx={20} fill={palette.surface} />
      <Rect x={66} y={46} width={64} height={8} rx={4} fill={palette['surface-tertiary']} />
      {SAMPLE_WEEKS.map((score, day) => (
        <Rect
          key={day}
          x={65 + (day % 7) * 28}
          y={68 + Math.floor(day / 7) * 28}
          width={22}
          height={22}
          rx={7}
          fill={SCORE_SCALE[score].fill}
        />
      ))}
      {SCORES.map((score) => {
        const { fill, ink } = SCORE_SCALE[score];
        return (
          <G key={score} transform={`translate(${score * 54 - 26} ${score === 2 ? 176 : 186})`}>
            {score === 2 && (
              <Rect x={-4} y={-4} width={56} height={72} rx={19} fill={palette.surface} />
            )}
            <Rect width={48} height={64} rx={15} fill={fill} />
            <Text
              x={24}
              y={41}
              textAnchor="middle"
              fontFamily="Figtree_700Bold"
              fontSize={26}
              fill={ink}
            >
              {score}
            </Text>
          </G>
        );
      })}
      <Circle cx={126} cy={238} r={14} fill={palette.accent} />
      <Path
        d="m120 238 4 5 8-9"
        fill="none"
        stroke={palette['accent-foreground']}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}

function Portrait({ flush }: { flush: number }) {
  return (
    <>
      <Rect width={132} height={176} rx={14} fill={SCORE_SCALE[1].fill} />
      <Ellipse cx={66} cy={76} rx={46} ry={54} fill="#3a2a26" />
      <Rect x={53} y={110} width={26} height={44} rx={12} fill="#c98f6b" />
      <Path d="M16 176c2-22 18-32 37-35q13 14 26 0c19 3 35 13 37 35Z" fill="#0b7261" />
      <Ellipse cx={66} cy={82} rx={35} ry={44} fill="#dfa884" />
      <Path
        d="M29 76c2-30 18-42 37-42s35 12 37 42c-10-6-20-15-24-25-10 13-30 22-50 25Z"
        fill="#3a2a26"
      />
      <G fill={SCORE_SCALE[4].fill} opacity={flush}>
        <Circle cx={46} cy={97} r={8} />
        <Circle cx={86} cy={97} r={8} />
      </G>
      <Path
        d="M46 82q6 6 12 0M74 82q6 6 12 0M58 106q8 7 16 0"
        fill="none"
        stroke="#3a2a26"
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}

export function MatchedPhotos() {
  const { surface, accent } = usePalette();
  return (
    <Canvas>
      <G transform="translate(30 72) rotate(-9) scale(0.88)" opacity={0.55}>
        <Rect x={-6} y={-6} width={144} height={188} rx={20} fill={surface} />
        <Portrait flush={0.7} />
      </G>
      <G transform="translate(138 52)">
        <Rect x={-6} y={-6} width={144} height={188} rx={20} fill={surface} />
        <Portrait flush={0.18} />
        <Path
          d="M-16 20V6Q-16-16 6-16H20M112-16h14q22 0 22 22v14M148 156v14q0 22-22 22h-14M20 192H6q-22 0-22-22v-14"
          fill="none"
          stroke={accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
    </Canvas>
  );
}

export function PrivateRecord() {
  const palette = usePalette();
  return (
    <Canvas>
      <Rect
        x={70}
        y={38}
        width={164}
        height={204}
        rx={20}
        fill={palette.surface}
        opacity={0.55}
        transform="rotate(-8 152 140)"
      />
      <Rect x={74} y={30} width={172} height={216} rx={20} fill={palette.surface} />
      <Rect x={92} y={50} width={76} height={10} rx={5} fill={palette.accent} />
      {SAMPLE_WEEKS.filter((_, day) => day % 2 === 1).map((score, bar) => (
        <Rect
          key={bar}
          x={92 + bar * 14}
          y={156 - score * 14}
          width={10}
          height={score * 14}
          rx={5}
          fill={SCORE_SCALE[score].fill}
        />
      ))}
      <Path
        d="M95 72h44M95 178h130M95 196h96M95 214h64"
        stroke={palette['surface-tertiary']}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="m238 166 36 13v26c0 24-16 39-36 47-20-8-36-23-36-47v-26Z"
        fill={palette.accent}
        stroke={palette.accent}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path
        d="M229 204v-7a9 9 0 0 1 18 0v7"
        fill="none"
        stroke={palette['accent-foreground']}
        strokeWidth={4}
      />
      <Rect x={223} y={202} width={30} height={23} rx={6} fill={palette['accent-foreground']} />
    </Canvas>
  );
}
