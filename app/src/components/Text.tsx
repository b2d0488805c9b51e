import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const VARIANTS = {
  title: 'font-semibold text-3xl',
  section: 'font-bold text-xl',
  cardTitle: 'font-semibold text-lg',
  figure: 'font-bold text-3xl tabular-nums',
  body: 'font-normal text-base',
  label: 'font-medium text-base',
  small: 'font-normal text-sm',
  caption: 'font-normal text-xs text-muted',
  overline: 'font-semibold text-2xs uppercase tracking-wider text-muted',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  return (
    <NativeText className={twMerge('text-foreground', VARIANTS[variant], className)} {...props} />
  );
}

/** Level 1 is the page's own title. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant="cardTitle" {...props} />;
}
