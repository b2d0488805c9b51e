import type { ControlState } from '@skin-diary/stand-ins';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Handle } from '../handle';
import type { LaunchOptions } from '../launch';

/** What each of the panel's cards is given. */
export interface CardProps {
  handle: Handle;
  state: ControlState;
  relaunch(options?: LaunchOptions): void;
}

export function Card({
  icon: Icon,
  title,
  children,
}: {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}) {
  return (
    <section aria-label={title}>
      <h2>
        <Icon aria-hidden size={18} color="currentColor" />
        <span>{title}</span>
      </h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  /** Each value's wording. */
  options: Record<Value, string>;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, wording]) => (
          <option key={option} value={option}>
            {wording}
          </option>
        ))}
      </select>
    </label>
  );
}

type Flag = {
  [Key in keyof ControlState]: ControlState[Key] extends boolean ? Key : never;
}[keyof ControlState];

export function Toggle({ label, flag, handle, state }: CardProps & { label: string; flag: Flag }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={state[flag]}
        onChange={({ target }) => handle.controls.set({ [flag]: target.checked })}
      />
    </label>
  );
}
