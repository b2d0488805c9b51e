import { Text } from '@/components/Text';

export function EstimateNote() {
  return (
    <Text variant="caption">
      Phases are estimated from the dates you log. They are not for contraception or planning a
      pregnancy.
    </Text>
  );
}
