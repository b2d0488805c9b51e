import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { points } from './looks';

interface CardTextProps {
  size: number;
  colour: string;
  bold?: boolean;
  children: ReactNode;
}

/** Part of a picture, so it ignores the phone's text size. */
export function CardText({ size, colour, bold, children }: CardTextProps) {
  return (
    <Text
      allowFontScaling={false}
      className={bold ? 'font-bold' : 'font-medium'}
      style={{ color: colour, fontSize: points(size), lineHeight: points(size * 1.22) }}
    >
      {children}
    </Text>
  );
}
