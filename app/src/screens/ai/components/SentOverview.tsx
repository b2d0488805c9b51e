import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { disclosureSchema, type Disclosure } from '@/domain/ai/disclosure';
import { useSettings } from '@/stores/settings.store';
import { CONTENTS } from './disclosure-names';

type Content = Disclosure['content'];
const KINDS = disclosureSchema.shape.content.options;

interface SentOverviewProps {
  counts: Record<Content, number>;
  /** Without one, all are shown. */
  shown: Content | undefined;
  onShow(content?: Content): void;
}

export function SentOverview({ counts, shown, onShow }: SentOverviewProps) {
  const position = useSettings(({ lastLat, lastLon }) =>
    lastLat === null ? null : `${lastLat}, ${lastLon}`,
  );
  const sent = KINDS.filter((kind) => counts[kind] > 0);
  return (
    <View className="gap-4 pb-4">
      <Card className="gap-4">
        <Overview
          items={KINDS.map((kind) => ({
            icon: CONTENTS[kind].icon,
            label: CONTENTS[kind].many,
            value: String(counts[kind]),
          }))}
        />
        <Text variant="small" className="text-muted">
          Every request to the Skin Diary server is listed, whether or not it was answered. Files
          that you share yourself are not. Importing a backup replaces this list.
          {position && ` The last weather look-up was for ${position}.`}
        </Text>
      </Card>
      {sent.length > 1 && (
        <Segmented
          label="Show"
          role="radio"
          options={[
            { value: undefined, label: 'All' },
            ...sent.map((kind) => ({ value: kind, label: CONTENTS[kind].many })),
          ]}
          value={shown}
          onChange={onShow}
        />
      )}
    </View>
  );
}
