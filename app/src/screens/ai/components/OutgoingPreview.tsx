import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Outgoing } from '@/domain/ai/summary/outgoing';
import type { Day } from '@/domain/day';
import { EndPhotos } from '@/features/ai/EndPhotos';
import { toggled } from '@/lib/toggled';
import { NoteTick } from './NoteTick';

const LINES = 'gap-0.5 overflow-hidden rounded-2xl';

function Part({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        <Text variant="overline">{title}</Text>
        {hint !== undefined && (
          <Text variant="caption" className="shrink">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface OutgoingPreviewProps {
  outgoing: Outgoing;
  /** `null` while notes are switched off. */
  heldBack: Day[] | null;
  onHoldBack(days: Day[]): void;
}

/** The request itself, word for word. */
export function OutgoingPreview({ outgoing, heldBack, onHoldBack }: OutgoingPreviewProps) {
  const { request, photos, notes } = outgoing;
  return (
    <Card title="Exactly what will be sent" caption="The rest of your diary stays on this phone">
      {photos.length > 0 && (
        <Part title="Photos" hint="Sent as smaller copies">
          <EndPhotos photos={photos} />
        </Part>
      )}
      {heldBack && notes.total > 0 && (
        <Part title="Notes" hint="Untick one to keep it back">
          {notes.chosen.length < notes.total && (
            <Notice
              text={`Only ${notes.chosen.length} of your ${notes.total} notes fit in one summary. They were picked from across these dates, and none is shortened.`}
            />
          )}
          <View role="group" aria-label="Notes to send" className={LINES}>
            {notes.chosen.map(({ date, line }) => (
              <NoteTick
                key={date}
                line={line}
                sent={!heldBack.includes(date)}
                onPress={() => onHoldBack(toggled(heldBack, date))}
              />
            ))}
          </View>
        </Part>
      )}
      <Part title="Figures and products">
        <View testID="outgoing-stats" className={LINES}>
          {request.stats.split('\n').map((line, index) => (
            <Text key={index} variant="small" className="bg-surface-secondary px-3.5 py-2.5">
              {line}
            </Text>
          ))}
        </View>
      </Part>
    </Card>
  );
}
