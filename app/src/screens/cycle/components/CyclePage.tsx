import Orbit from 'lucide-react-native/icons/orbit';
import type { ComponentProps } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/layouts/Page.layout';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';

/** A page that a link can still reach while tracking is off, and that then shows nothing of the cycle. */
export function CyclePage({ children, ...page }: ComponentProps<typeof Page>) {
  const enabled = useSettings((settings) => settings.cycleEnabled);
  const update = useUpdateSettings();

  return enabled ? (
    <Page {...page}>{children}</Page>
  ) : (
    <Page title={page.title}>
      <EmptyState
        icon={Orbit}
        title="Cycle tracking is off"
        text="Turn it on to log periods and see estimated phases beside your scores."
        action={{ label: 'Turn on', onPress: () => update.mutate({ cycleEnabled: true }) }}
      />
    </Page>
  );
}
