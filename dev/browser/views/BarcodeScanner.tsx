import { useState } from 'react';
import type { BarcodeScannerProps } from '@/ports/views';

/** From the range that shops keep for their own use, so it is no real product's. */
const SAMPLE_BARCODE = '2001234567893';

export function BarcodeScanner({ onScan }: BarcodeScannerProps) {
  const [digits, setDigits] = useState(SAMPLE_BARCODE);
  return (
    <form
      className="device-scanner"
      onSubmit={(event) => {
        event.preventDefault();
        // A camera reports the same code on every frame that holds it.
        onScan(digits);
        onScan(digits);
      }}
    >
      <input
        aria-label="Digits to hold up"
        inputMode="numeric"
        required
        value={digits}
        onChange={({ target }) => setDigits(target.value.replace(/\D/g, ''))}
      />
      <button>Hold up to the lens</button>
    </form>
  );
}
