import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAsk } from '@/components/ask';
import { consentedAt, type ConsentKind } from '@/domain/consent';
import { useGrantConsent } from '@/stores/ai.store';
import { useSettings } from '@/stores/settings.store';
import { ConsentTerms } from './ConsentTerms';

const QUESTIONS = {
  general: {
    icon: Sparkles,
    title: 'Allow AI features?',
    text: 'They’re optional, and run only when you start one.',
    details: (
      <ConsentTerms
        sent="For a summary: scores, tags, products, and any notes or cycle data you choose. No photos."
        kept="Only until it is answered. Nothing is stored."
      />
    ),
  },
  photo: {
    icon: ScanEye,
    title: 'Allow photo analysis?',
    text: 'A photo can identify you, so it has its own consent.',
    details: (
      <ConsentTerms
        sent="Only the skin or label photos you choose, without their time or place."
        kept="Only while it is being read. No photo is stored."
      />
    ),
  },
};

// The two look the same, so that neither answer is the easier one.
const CHOICES = [
  { label: 'Decline', variant: 'tertiary', answer: false },
  { label: 'Allow', variant: 'tertiary', answer: true },
] as const;

/** On a screen lower than this, the icon makes way for the terms. */
const ROOMY_HEIGHT = 640;

/** When that consent was given, or `null`. */
export function useConsentedAt(kind: ConsentKind): string | null {
  return useSettings((settings) => consentedAt(settings, kind));
}

/**
 * Asks for whatever that consent still lacks, and resolves to whether it is now given. It only
 * records the answers: the AI service checks them again before each request.
 */
export function useAskConsent() {
  const ask = useAsk();
  const roomy = useSafeAreaFrame().height >= ROOMY_HEIGHT;
  const grant = useGrantConsent();
  const given = { general: useConsentedAt('general'), photo: useConsentedAt('photo') };

  async function obtain(kind: ConsentKind): Promise<boolean> {
    if (given[kind]) return true;
    const icon = roomy ? QUESTIONS[kind].icon : undefined;
    if (!(await ask({ ...QUESTIONS[kind], icon, choices: CHOICES, consent: true }))) return false;
    return grant.mutateAsync(kind).then(
      () => true,
      () => false,
    );
  }

  return async (kind: ConsentKind) =>
    (await obtain('general')) && (kind === 'general' || obtain('photo'));
}
