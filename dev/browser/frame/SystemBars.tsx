import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import { useClock } from '@/stores/clock';

export function SystemBars() {
  const time = useClock((now) => now.toTimeString().slice(0, 5));
  return (
    <div className="frame-bars" aria-hidden>
      <span>{time}</span>
      <Wifi size={17} strokeWidth={2.5} color="white" />
      <BatteryFull size={23} color="white" />
    </div>
  );
}
