import Sparkles from 'lucide-react-native/icons/sparkles';
import { Text as Span, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { NARRATIVE_PARSER } from '@/domain/ai/narrative';
import { AI_DISCLAIMER } from '@/domain/disclaimer';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

const heading: RenderFunction = ({ key }, children) => (
  <Heading key={key} variant="label" className="-mb-1.5 pt-1 font-bold">
    {children}
  </Heading>
);

const list: RenderFunction = ({ key }, children) => (
  <View key={key} role="list" className="gap-1.5">
    {children}
  </View>
);

const RULES: RenderRules = {
  body: ({ key }, children) => (
    <View key={key} className="gap-3">
      {children}
    </View>
  ),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  paragraph: ({ key }, children) => <View key={key}>{children}</View>,
  bullet_list: list,
  ordered_list: list,
  list_item: ({ key, index }, children, [parent]) => (
    <View key={key} role="listitem" className="flex-row gap-2">
      <Text aria-hidden className="font-bold text-accent tabular-nums">
        {parent?.type === 'ordered_list' ? `${Number(parent.attributes.start ?? 1) + index}.` : '•'}
      </Text>
      <View className="flex-1 gap-1.5">{children}</View>
    </View>
  ),
  textgroup: ({ key }, children, [parent]) =>
    parent?.type.startsWith('heading') ? (
      <Span key={key}>{children}</Span>
    ) : (
      <Text key={key} selectable>
        {children}
      </Text>
    ),
  strong: ({ key }, children) => (
    <Span key={key} className="font-bold">
      {children}
    </Span>
  ),
  em: ({ key }, children) => (
    <Span key={key} className="font-medium">
      {children}
    </Span>
  ),
  text: ({ content }) => content,
  softbreak: () => '\n',
  // A hard break already ends its run of text.
  hardbreak: () => null,
};

/** Markdown written by the AI, always with the disclaimer. Nothing in it can be opened or fetched. */
export function Narrative({ text }: { text: string }) {
  return (
    <View className="gap-4">
      <Markdown markdownit={NARRATIVE_PARSER} rules={RULES}>
        {text}
      </Markdown>
      <View className="flex-row gap-2 border-t border-border pt-3">
        <View className="pt-px">
          <Icon icon={Sparkles} size={14} colour="muted" />
        </View>
        <Text variant="caption" className="flex-1">
          {AI_DISCLAIMER}
        </Text>
      </View>
    </View>
  );
}
