import { View } from 'react-native';
import { Text } from './Text';

interface TitledTextProps {
  title: string;
  text?: string;
  titleClassName?: string;
}

/** A title over muted text. It fills the rest of a row, beside an icon or a control. */
export function TitledText({ title, text, titleClassName }: TitledTextProps) {
  return (
    <View className="flex-1">
      <Text variant="label" className={titleClassName}>
        {title}
      </Text>
      {text !== undefined && (
        <Text variant="small" className="text-muted">
          {text}
        </Text>
      )}
    </View>
  );
}
