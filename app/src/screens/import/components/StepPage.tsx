import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import type { StepProps } from '../hooks/useCsvImport';

interface StepPageProps extends StepProps {
  title: string;
  text: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepPage({ flow, title, text, footer, children }: StepPageProps) {
  const { fileName, position, stepCount } = flow;
  return (
    <Page title="Import CSV" subtitle={fileName} footer={footer}>
      <View className="gap-1 px-2">
        <View
          accessible
          role="img"
          aria-label={`Step ${position + 1} of ${stepCount}`}
          className="mb-3 flex-row gap-1.5"
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              className={`h-1.5 flex-1 rounded-full ${index <= position ? 'bg-accent' : 'bg-surface-tertiary'}`}
            />
          ))}
        </View>
        <Heading variant="section">{title}</Heading>
        <Text variant="small" className="text-muted">
          {text}
        </Text>
      </View>
      {children}
    </Page>
  );
}
