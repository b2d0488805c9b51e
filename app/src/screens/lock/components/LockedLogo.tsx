import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Wordmark';

export function LockedLogo() {
  return (
    <View className="size-52 items-center justify-center rounded-full bg-accent/5">
      <View className="size-40 items-center justify-center rounded-full bg-accent/10">
        <View>
          <Logo size={88} />
          <View className="absolute -right-3 -bottom-3 size-10 items-center justify-center rounded-full bg-surface shadow-surface">
            <Icon icon={LockKeyhole} colour="accent" strokeWidth={2.25} />
          </View>
        </View>
      </View>
    </View>
  );
}
