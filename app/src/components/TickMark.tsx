import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';

interface TickMarkProps {
  checked: boolean;
  /** Sets its size and corners. */
  className: string;
  tickSize?: number;
}

/** Only the picture of a checkbox or radio. The control around it carries the role. */
export function TickMark({ checked, className, tickSize = 16 }: TickMarkProps) {
  return (
    <View
      className={`items-center justify-center ${className} ${checked ? 'bg-accent' : 'border-2 border-separator'}`}
    >
      {checked && <Icon icon={Check} size={tickSize} strokeWidth={3} colour="accent-foreground" />}
    </View>
  );
}
