import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAsk } from '@/components/ask';
import { consentedAt, type ConsentKind } from '@/domain/ai/consent';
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
        sent="For a summary: scores, tags, products, and any notes or cycle data you choose. Photos need their own consent."
        kept="Only until it is answered. The server stores none of it."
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
        kept="Only while it is being read. The server stores no photo."
      />
    ),
  },
};

// The two look the same, so that neither answer is the easier one.
const CHOICES = [
  { label: 'Decline', variant: 'tertiary', answer: false },
  { label: 'Allow', variant: 'tertiary', answer: true },
] as const;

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
  const grant = useGrantConsent();
  const given = { general: useConsentedAt('general'), photo: useConsentedAt('photo') };

  async function obtain(kind: ConsentKind): Promise<boolean> {
    if (given[kind]) return true;
    if (!(await ask({ ...QUESTIONS[kind], choices: CHOICES, consent: true }))) return false;
    return grant.mutateAsync(kind).then(
      () => true,
      () => false,
    );
  }

  return async (kind: ConsentKind) =>
    (await obtain('general')) && (kind === 'general' || obtain('photo'));
}
