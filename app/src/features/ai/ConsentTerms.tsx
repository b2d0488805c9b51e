import Server from 'lucide-react-native/icons/server';
import Timer from 'lucide-react-native/icons/timer';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface ConsentTermsProps {
  sent: string;
  kept: string;
}

/** What is sent, to whom and for how long. */
export function ConsentTerms({ sent, kept }: ConsentTermsProps) {
  const terms = [
    { icon: Upload, title: 'What is sent', text: sent },
    {
      icon: Server,
      title: 'Who receives it',
      text: 'The Skin Diary server and the AI model it uses.',
    },
    { icon: Timer, title: 'How long it is kept', text: kept },
  ];
  return (
    <>
      <View className="gap-3 rounded-2xl bg-surface-secondary p-3">
        {terms.map(({ icon, title, text }) => (
          <View key={title} accessible className="flex-row gap-2.5">
            <View className="pt-0.5">
              <Icon icon={icon} size={18} colour="accent" />
            </View>
            <View className="flex-1">
              <Text variant="small" className="font-semibold">
                {title}
              </Text>
              <Text variant="small" className="text-muted">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Text variant="caption">You can turn this off again in Settings.</Text>
    </>
  );
}
