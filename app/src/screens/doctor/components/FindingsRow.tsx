import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Finding } from '@/domain/patterns/patterns';
import { FACTOR_NAMES, gapText, PATTERNS_CAVEAT } from '@/domain/patterns/wording';
import { FindingBrief } from '@/features/patterns/FindingBrief';
import { FACTOR_ICONS } from '@/features/patterns/icons';

/** The first pattern in brief. It opens all of them, with the days behind each. */
export function FindingsRow({ findings }: { findings: readonly Finding[] }) {
  const [open, setOpen] = useState(false);
  const [first, ...others] = findings;
  if (!first) return null;

  return (
    <View>
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center gap-2 rounded-2xl bg-surface-secondary px-3 py-1 active:opacity-70"
        onPress={() => setOpen(true)}
      >
        <Icon icon={FACTOR_ICONS[first.factor]} size={18} colour="accent" />
        <View className="flex-1">
          <Text variant="caption" className="font-bold text-foreground">
            Pattern: {FACTOR_NAMES[first.factor]}
            {others.length > 0 && `, and ${others.length} more`}
          </Text>
          <Text variant="caption">{gapText(first)}</Text>
        </View>
        <Icon icon={ChevronRight} size={18} colour="muted" />
      </Pressable>
      {open && (
        <Sheet title="Patterns" onClose={() => setOpen(false)}>
          {findings.map((finding) => (
            <FindingBrief key={finding.factor} finding={finding} />
          ))}
          <Text variant="caption">{PATTERNS_CAVEAT}</Text>
        </Sheet>
      )}
    </View>
  );
}
