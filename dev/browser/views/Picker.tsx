import { useEffect, useRef } from 'react';
import { createFormat } from '@/domain/format';
import type { PickerProps } from '@/ports/views';
import { locale } from '../device/locale';

/** Like a phone's picker, it reports only whole values within its limits. */
export function Picker({ mode, label, value, min, max, onChange }: PickerProps) {
  const input = useRef<HTMLInputElement>(null);
  // Left uncontrolled, so that a half-typed date isn't replaced on every key.
  const showValue = () => {
    if (input.current && input.current.value !== value) input.current.value = value;
  };
  useEffect(showValue, [value]);

  // The input writes its value in the browser's own language, so at rest this text covers it.
  const format = createFormat(locale());
  const text = mode === 'date' ? format.day(value) : format.time(value);

  return (
    <div className="device-picker" data-text={text}>
      <input
        ref={input}
        type={mode}
        aria-label={label}
        min={min ?? (mode === 'date' ? '1900-01-01' : undefined)}
        max={max ?? (mode === 'date' ? '2999-12-31' : undefined)}
        onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
        onBlur={showValue}
      />
    </div>
  );
}
