import Replace from 'lucide-react-native/icons/replace';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ScoreBadge } from '@/components/ScoreBadge';
import { ScoreChoice } from '@/components/ScoreChoice';
import { Text } from '@/components/Text';
import { SCORE_SCALE } from '@/domain/score';
import type { PlacementRow, Placements } from '../hooks/usePlacements';

function Line({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-2 pl-1">
      <Text variant="small" className="grow basis-32 text-muted">
        {text}
      </Text>
      {children}
    </View>
  );
}

/** What the photo's day already has, and what the person has to decide. */
export function PlacementQuestion({
  row,
  placements,
}: {
  row: PlacementRow;
  placements: Placements;
}) {
  const { placement, day, obstacle } = row;
  const { date, angle, score, replaces } = placement;
  if (!date) return <Line text="This photo doesn’t say when it was taken." />;
  if (obstacle === 'duplicate') {
    return (
      <Line text={`You chose another ${angle} photo for this day.`}>
        <Chip role="button" label="Use this one" onPress={() => placements.prefer(placement)} />
      </Line>
    );
  }

  const isOccupied = day?.angles.includes(angle);
  return (
    <>
      {isOccupied && (
        <Line text={`This day already has a ${angle} photo.`}>
          <Chip
            role="checkbox"
            icon={Replace}
            label="Replace it"
            selected={replaces}
            onPress={() => placements.change(placement, { replaces: !replaces })}
          />
        </Line>
      )}
      {day?.score && !isOccupied && (
        <Line text="Joins your entry for this day">
          <ScoreBadge score={day.score} />
        </Line>
      )}
      {!day?.score && (
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-1">
            <Text variant="small" className="shrink font-medium">
              How was your skin?
            </Text>
            <Text variant="caption">
              {score ? SCORE_SCALE[score].word : '1 calm, 5 very intense'}
            </Text>
          </View>
          <ScoreChoice
            label="Score"
            value={score}
            onChange={(picked) => placements.score(date, picked)}
          />
        </View>
      )}
    </>
  );
}
