import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';

export interface LegalText {
  title: string;
  lead: string;
  sections: readonly { title: string; text: string }[];
}

export function legalScreen({ title, lead, sections }: LegalText) {
  return function LegalScreen() {
    return (
      <Page title={title}>
        <Card className="bg-accent-soft shadow-none">
          <Text variant="cardTitle">{lead}</Text>
        </Card>
        {sections.map((section) => (
          <Card key={section.title} title={section.title} className="gap-1">
            <Text selectable className="text-muted">
              {section.text}
            </Text>
          </Card>
        ))}
      </Page>
    );
  };
}
