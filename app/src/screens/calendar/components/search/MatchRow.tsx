import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';
import { Text as NativeText, Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import { TAG_NAMES, type LoggedDay } from '@/domain/entry';
import { SCORE_SCALE } from '@/domain/score';
import { excerptOf } from '@/domain/search';
import { useDayLink } from '@/features/day/useDayLink';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';
import { useDay } from '@/stores/journal.store';

const ROW =
  'mt-2 min-h-24 flex-row items-center gap-3 rounded-3xl bg-surface p-2 pr-4 shadow-surface';

/** `text` is what was searched for. */
export const MatchRow = memo(function MatchRow({ day, text }: { day: LoggedDay; text: string }) {
  const linkTo = useDayLink();
  const format = useFormat();
  const { date, score, note, tags, photos } = day;
  const [photo] = photos;
  const tagNames = tags.map((tag) => TAG_NAMES[tag]);
  const spoken = [
    format.day(date, 'spoken'),
    `score ${score}`,
    photo && 'photo',
    ...tagNames,
    note,
  ];

  return (
    <Pressable
      role="button"
      testID={`match-${date}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      {...linkTo(date)}
      className={`${ROW} active:opacity-70`}
    >
      {photo ? (
        <SealedPhoto filePath={photo.filePath} size="thumbnail" label="Photo" className="w-15" />
      ) : (
        <View className="h-20 w-15 items-center justify-center rounded-2xl bg-surface-secondary">
          <Icon icon={NotebookPen} colour="separator" />
        </View>
      )}
      <View className="flex-1">
        <Text className="font-semibold">{format.day(date)}</Text>
        <Text variant="caption" numberOfLines={1}>
          {[SCORE_SCALE[score].word, ...tagNames].join(' · ')}
        </Text>
        {note !== '' && (
          <Text variant="small" numberOfLines={2}>
            {excerptOf(note, text).map((part, index) =>
              part.matched ? (
                <NativeText
                  key={index}
                  className="bg-accent-soft font-bold text-accent-soft-foreground"
                >
                  {part.text}
                </NativeText>
              ) : (
                part.text
              ),
            )}
          </Text>
        )}
      </View>
      <ScoreBadge score={score} />
    </Pressable>
  );
});

/** Reads its day on scrolling into reach, and lets it go on leaving. */
export const LazyMatchRow = memo(function LazyMatchRow({
  date,
  text,
}: {
  date: Day;
  text: string;
}) {
  const day = useDay(date).data;
  return day ? <MatchRow day={day} text={text} /> : <View className={ROW} />;
});
