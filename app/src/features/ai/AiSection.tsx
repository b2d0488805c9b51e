import { useNavigation } from '@react-navigation/native';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Upload from 'lucide-react-native/icons/upload';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { useToast } from '@/components/toast';
import type { ConsentKind } from '@/domain/ai/consent';
import { revokeConsent } from '@/services/ai/consent';
import { useFormat } from '@/stores/context';
import { useAction } from '@/stores/query';
import { useAskConsent, useConsentedAt } from './useConsent';

const ROWS = {
  general: {
    icon: Sparkles,
    title: 'AI features',
    off: 'Off. Nothing goes to the AI.',
    withdrawn: 'Consent withdrawn. No text or photo will go to the AI.',
  },
  photo: {
    icon: ScanEye,
    title: 'Photo analysis',
    off: 'Off. No photo goes to the AI.',
    withdrawn: 'Consent withdrawn. No photo will go to the AI.',
  },
};

function ConsentRow({ kind }: { kind: ConsentKind }) {
  const { icon, title, off, withdrawn } = ROWS[kind];
  const givenAt = useConsentedAt(kind);
  const askConsent = useAskConsent();
  const revoke = useAction(revokeConsent);
  const format = useFormat();
  const toast = useToast();
  return (
    <SwitchRow
      icon={icon}
      title={title}
      description={givenAt ? `Allowed on ${format.instant(givenAt)}` : off}
      value={givenAt !== null}
      onChange={(on) =>
        on ? askConsent(kind) : revoke.mutate(kind, { onSuccess: () => toast(withdrawn) })
      }
    />
  );
}

export function AiSection() {
  const navigation = useNavigation();
  return (
    <ListSection
      title="AI and privacy"
      footnote="Even when allowed, the AI runs only when you start it."
    >
      <ConsentRow kind="general" />
      <ConsentRow kind="photo" />
      <ListRow
        icon={Upload}
        title="What has left this phone"
        description="Every AI and weather request"
        onPress={() => navigation.navigate('Sent')}
      />
    </ListSection>
  );
}
