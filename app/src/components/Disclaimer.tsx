import { DISCLAIMER } from '@/domain/disclaimer';
import { Text } from './Text';

export function Disclaimer() {
  return (
    <Text variant="caption" className="px-2 text-center">
      {DISCLAIMER}
    </Text>
  );
}
