import Orbit from 'lucide-react-native/icons/orbit';
import type { ComponentProps } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { useSettings, useUpdateSettings } from '@/stores/settings.store';

/** A page with the cycle's small print. A link to it shows nothing while tracking is off. */
export function CyclePage({ children, ...page }: ComponentProps<typeof Page>) {
  const enabled = useSettings((settings) => settings.cycleEnabled);
  const update = useUpdateSettings();

  return enabled ? (
    <Page {...page}>
      {children}
      <Text variant="caption" className="px-2 text-center">
        Phases are estimated from the dates you log, not measured. They are not for contraception or
        planning a pregnancy.
      </Text>
    </Page>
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
