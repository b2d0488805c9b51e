import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Category } from '@/domain/routine/product';

const GREY = '#7f8a85';

/** On a 48-point square: the container's pale body, and its cap and label in the full hue. */
const ART: Record<Category, { hue: string; body: string; trim: string }> = {
  cleanser: {
    hue: '#3d97d3',
    body: 'M21 18h6a5 5 0 0 1 5 5v14a3 3 0 0 1-3 3H19a3 3 0 0 1-3-3V23a5 5 0 0 1 5-5z',
    trim: 'M17.5 8H27a1.5 1.5 0 0 1 0 3h-1.7v3H27a1 1 0 0 1 1 1v3h-8v-3a1 1 0 0 1 1-1h1.7v-3h-5.2a1.5 1.5 0 0 1 0-3zM24 24c2 2.6 3.5 4.4 3.5 6.3a3.5 3.5 0 0 1-7 0c0-1.9 1.5-3.7 3.5-6.3z',
  },
  moisturiser: {
    hue: '#26a089',
    body: 'M13 22h22a2 2 0 0 1 2 2v6a6 6 0 0 1-6 6H17a6 6 0 0 1-6-6v-6a2 2 0 0 1 2-2z',
    trim: 'M15 13h18a3 3 0 0 1 3 3v4a1 1 0 0 1-1 1H13a1 1 0 0 1-1-1v-4a3 3 0 0 1 3-3zM20 27.5h8a1.5 1.5 0 0 1 0 3h-8a1.5 1.5 0 0 1 0-3z',
  },
  serum: {
    hue: '#9272dd',
    body: 'M21 21h6a5 5 0 0 1 5 5v11a3 3 0 0 1-3 3H19a3 3 0 0 1-3-3V26a5 5 0 0 1 5-5z',
    trim: 'M24 7a2.6 2.6 0 0 1 2.6 2.6V15h.9a1 1 0 0 1 1 1v5h-3.4v13a1.1 1.1 0 0 1-2.2 0V21h-3.4v-5a1 1 0 0 1 1-1h.9V9.6A2.6 2.6 0 0 1 24 7z',
  },
  sunscreen: {
    hue: '#d9981e',
    body: 'M14.5 11h19L30 32a2.4 2.4 0 0 1-2.4 2h-7.2a2.4 2.4 0 0 1-2.4-2z',
    trim: 'M15 8h18a1 1 0 0 1 1 1v2H14V9a1 1 0 0 1 1-1zM19 35h10v3.5a1.5 1.5 0 0 1-1.5 1.5h-7a1.5 1.5 0 0 1-1.5-1.5zM24 17.5a3.6 3.6 0 1 1 0 7.2a3.6 3.6 0 0 1 0-7.2z',
  },
  treatment: {
    hue: '#dd6b88',
    body: 'M21.5 15h5a2.5 2.5 0 0 1 2.5 2.3L31 37H17l2-19.7a2.5 2.5 0 0 1 2.5-2.3z',
    trim: 'M22.3 8h3.4a1 1 0 0 1 1 .9l.6 5.1h-6.6l.6-5.1a1 1 0 0 1 1-.9zM16.5 37h15v2a1 1 0 0 1-1 1h-13a1 1 0 0 1-1-1zM18.4 23h11.2l.5 5H17.9z',
  },
  medication: {
    hue: '#5f7fe3',
    body: 'M17 17h14a2 2 0 0 1 2 2v16a4 4 0 0 1-4 4H19a4 4 0 0 1-4-4V19a2 2 0 0 1 2-2z',
    trim: 'M16 9h16a2 2 0 0 1 2 2v4a1 1 0 0 1-1 1H15a1 1 0 0 1-1-1v-4a2 2 0 0 1 2-2zM22.5 23.5h3v3h3v3h-3v3h-3v-3h-3v-3h3z',
  },
  other: {
    hue: '#a5835f',
    body: 'M22 17h4a9 9 0 0 1 9 9v7a6 6 0 0 1-6 6H19a6 6 0 0 1-6-6v-7a9 9 0 0 1 9-9z',
    trim: 'M21.5 9h5a2 2 0 0 1 2 2v5h-9v-5a2 2 0 0 1 2-2zM24 23q1 4 5 5q-4 1-5 5q-1-4-5-5q4-1 5-5z',
  },
};

interface ProductArtProps {
  category: Category;
  size?: number;
  /** Drains the colour, for a stopped product. */
  faded?: boolean;
}

/** A drawing of the category's usual container. Decorative. */
export const ProductArt = memo(function ProductArt({
  category,
  size = 48,
  faded,
}: ProductArtProps) {
  const { body, trim } = ART[category];
  const hue = faded ? GREY : ART[category].hue;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: `${hue}24` }}
    >
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={body} fill={hue} fillOpacity={0.4} />
        <Path d={trim} fill={hue} />
      </Svg>
    </View>
  );
});
