import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Wordmark';

export function LockedLogo() {
  return (
    <View className="size-52 items-center justify-center rounded-full bg-accent/5">
      <View className="size-40 items-center justify-center rounded-full bg-accent/10">
        <Logo size={88} />
        <View className="absolute -bottom-5 size-11 items-center justify-center rounded-full border border-border bg-surface">
          <Icon icon={LockKeyhole} colour="accent" strokeWidth={2.25} />
        </View>
      </View>
    </View>
  );
}
