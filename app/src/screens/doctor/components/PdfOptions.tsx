import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconWell } from '@/components/Icon';
import { Heading, Text } from '@/components/Text';
import type { DayRange } from '@/domain/day';
import type { PdfChoices } from '@/domain/pdf/contents';
import { questionsOf } from '@/domain/pdf/questions';
import type { usePdfOrder } from '../hooks/usePdfOrder';
import { QuestionsSheet } from '../Questions.sheet';
import { NarrativeNotice } from './NarrativeNotice';
import { OptionTile, SwitchTile } from './OptionTile';

interface PdfOptionsProps extends ReturnType<typeof usePdfOrder> {
  status: string;
  onRange(range: DayRange): void;
}

export function PdfOptions({
  order,
  cycleEnabled,
  lacksNarrative,
  choose,
  status,
  onRange,
}: PdfOptionsProps) {
  const [asking, setAsking] = useState(false);
  const asked = questionsOf(order.questions).length;
  const switchOf = (part: keyof PdfChoices) => ({
    value: order.choices[part],
    onChange: (value: boolean) => choose({ [part]: value }),
  });

  return (
    <View className="max-h-[60%]">
      <ScrollView contentContainerClassName="gap-2 px-4 pt-2.5 pb-1">
        <View className="flex-row flex-wrap justify-between gap-x-2 px-1">
          <Heading variant="caption" className="font-semibold text-foreground">
            In this PDF
          </Heading>
          <Text role="status" variant="caption">
            {status}
          </Text>
        </View>
        <NarrativeNotice order={order} onRange={onRange} />
        <View className="flex-row flex-wrap gap-1.5">
          <SwitchTile title="Photos" {...switchOf('photos')} />
          <SwitchTile title="Notes" {...switchOf('notes')} />
          {cycleEnabled && <SwitchTile title="Cycle data" {...switchOf('cycle')} />}
          <SwitchTile
            title="AI summary"
            caption={lacksNarrative ? 'None saved' : undefined}
            disabled={lacksNarrative}
            {...switchOf('narrative')}
          />
          <OptionTile
            title="Questions"
            caption={asked > 0 ? `${asked} on page one` : 'For your visit'}
            onPress={() => setAsking(true)}
          >
            <IconWell icon={asked > 0 ? Pencil : Plus} size={32} round />
          </OptionTile>
        </View>
      </ScrollView>
      {asking && <QuestionsSheet saved={order.questions} onClose={() => setAsking(false)} />}
    </View>
  );
}
