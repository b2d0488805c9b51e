import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Deferred } from '@/components/Deferred';
import { Disclaimer } from '@/components/Disclaimer';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { usePatterns } from '@/stores/patterns.store';
import { FactorLists } from './components/FactorLists';
import { Findings } from './components/Findings';
import { NoFinding } from './components/NoFinding';
import { MethodSheet } from './Method.sheet';

export function PatternsScreen() {
  const query = usePatterns(useToday());
  const [explaining, setExplaining] = useState(false);

  return (
    <Page
      title="Patterns"
      actions={
        <IconButton
          icon={Info}
          label="How patterns are found"
          onPress={() => setExplaining(true)}
        />
      }
    >
      <Loaded query={query}>
        {(patterns) => (
          <>
            {patterns.verdict === 'found' ? (
              <Findings patterns={patterns} />
            ) : (
              <NoFinding verdict={patterns.verdict} patterns={patterns} />
            )}
            <Deferred>
              <FactorLists patterns={patterns} />
              <Disclaimer />
            </Deferred>
          </>
        )}
      </Loaded>
      {explaining && <MethodSheet onClose={() => setExplaining(false)} />}
    </Page>
  );
}
