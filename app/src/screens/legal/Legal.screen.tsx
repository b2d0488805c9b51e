import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconWell } from '@/components/Icon';
import { ListSection } from '@/components/List';
import { Heading, Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';

export interface LegalText {
  icon: LucideIcon;
  title: string;
  lead: string;
  sections: readonly { title: string; text: string }[];
}

export function legalScreen({ icon, title, lead, sections }: LegalText) {
  return function LegalScreen() {
    return (
      <Page title={title}>
        <View className="gap-3 p-2">
          <IconWell icon={icon} size={48} round />
          <Text variant="cardTitle">{lead}</Text>
        </View>
        <ListSection>
          {sections.map((section) => (
            <View key={section.title} className="gap-1 border-t border-border p-4">
              <Heading variant="label" className="font-semibold">
                {section.title}
              </Heading>
              <Text selectable className="text-muted">
                {section.text}
              </Text>
            </View>
          ))}
        </ListSection>
      </Page>
    );
  };
}
