import { Button } from '@/components/Button';
import { FooterNote } from './FooterNote';

/** `missing` says what the step still needs. */
export function Continue({ missing, onPress }: { missing?: string; onPress(): void }) {
  return (
    <>
      {missing !== undefined && <FooterNote text={missing} />}
      <Button label="Continue" disabled={missing !== undefined} onPress={onPress} />
    </>
  );
}
