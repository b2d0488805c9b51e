import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { FREE_REPORT_DAYS } from '@/domain/report/range';
import { useRestore } from './useRestore';

export function SmallPrint() {
  const navigation = useNavigation();
  const { restore, restoring } = useRestore();
  const links = [
    {
      label: restoring ? 'Restoring…' : 'Restore purchases',
      onPress: restore,
      disabled: restoring,
    },
    { label: 'Terms', onPress: () => navigation.navigate('Terms') },
    { label: 'Privacy', onPress: () => navigation.navigate('Privacy') },
  ];

  return (
    <View className="-mt-2 gap-2 px-2">
      <View className="flex-row flex-wrap justify-center">
        {links.map(({ label, ...press }) => (
          <Pressable
            key={label}
            role="button"
            className="min-h-11 max-w-full justify-center px-3 active:opacity-60"
            {...press}
          >
            <Text variant="small" className="text-center font-semibold text-accent">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      <Text variant="caption" className="text-center">
        Daily entries, the calendar, your routine, backups and summaries of up to {FREE_REPORT_DAYS}{' '}
        days are always free. If Plus ends, all your records stay.
      </Text>
      <Text variant="caption" className="text-center">
        Your store account is charged when you confirm, or when a free trial ends. The plan renews
        automatically unless you cancel it there at least 24 hours before the period ends.
      </Text>
    </View>
  );
}
