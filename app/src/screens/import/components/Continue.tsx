import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

/** `missing` says what the step still needs. */
export function Continue({ missing, onPress }: { missing?: string; onPress(): void }) {
  return (
    <>
      {missing !== undefined && (
        <Text role="status" variant="caption" className="text-center">
          {missing}
        </Text>
      )}
      <Button label="Continue" disabled={missing !== undefined} onPress={onPress} />
    </>
  );
}
