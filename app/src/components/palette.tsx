import { useThemeColor } from 'heroui-native/hooks';
import { useMemo, type ReactNode } from 'react';
import { requiredContext } from '@/lib/required-context';

const COLOURS = [
  'background',
  'foreground',
  'muted',
  'surface',
  'surface-secondary',
  'surface-tertiary',
  'border',
  'separator',
  'accent',
  'accent-foreground',
  'warning',
  'danger',
  'danger-foreground',
] as const;

export type Colour = (typeof COLOURS)[number];

/** The theme's colours as values, for icons and drawings. Read once, since reading them is slow. */
const [PaletteContext, usePalette] = requiredContext<Record<Colour, string>>('Palette');
export { usePalette };

export function PaletteProvider({ children }: { children: ReactNode }) {
  const values = useThemeColor(COLOURS).join('|');
  const palette = useMemo(() => {
    const entries = values.split('|').map((value, index) => [COLOURS[index], value]);
    return Object.fromEntries(entries) as Record<Colour, string>;
  }, [values]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
