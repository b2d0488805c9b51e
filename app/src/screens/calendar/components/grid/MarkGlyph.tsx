import { memo } from 'react';
import { View } from 'react-native';
import type { Mark } from '@/domain/calendar';

/** A frame, a diamond and a drop. Each is one view, since a month can hold dozens. */
const SHAPES: Record<Mark, string> = {
  photo: 'h-[8px] w-[10px] rounded-[3px] border-2',
  productStart: 'size-[7px] rotate-45 rounded-[1px]',
  period: 'mt-px size-[7px] rotate-45 rounded-[4px] rounded-tl-none',
};

export const MarkGlyph = memo(function MarkGlyph({ mark, ink }: { mark: Mark; ink: string }) {
  const paint = mark === 'photo' ? { borderColor: ink } : { backgroundColor: ink };
  return <View className={SHAPES[mark]} style={paint} />;
});
