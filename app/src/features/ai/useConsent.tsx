import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAsk } from '@/components/ask';
import { consentedAt, type ConsentKind } from '@/domain/consent';
import { useGrantConsent } from '@/stores/ai.store';
import { useSettings } from '@/stores/settings.store';
import { ConsentTerms } from './ConsentTerms';

const QUESTIONS = {
  general: {
    icon: Sparkles,
    title: 'Allow AI features?',
    text: 'They run only when you start one. Your diary works fully without them.',
    details: (
      <ConsentTerms
        sent="For a summary: your scores, tags and products, plus any notes or cycle data you choose. Photos need a separate consent."
        kept="Only while the answer is being written. Nothing you send is stored."
      />
    ),
  },
  photo: {
    icon: ScanEye,
    title: 'Allow photo analysis?',
    text: 'A photo can show who you are, so this is a separate choice.',
    details: (
      <ConsentTerms
        sent="Only a skin or label photo that you choose, as a smaller copy without its time or place."
        kept="In memory while it is read, then discarded. It is never stored."
      />
    ),
  },
};

// The two look the same, so that neither answer is the easier one.
const CHOICES = [
  { label: 'Decline', variant: 'tertiary', answer: false },
  { label: 'Allow', variant: 'tertiary', answer: true },
] as const;

/** Keeps a double tap on the first question from answering the second. */
const BETWEEN_QUESTIONS_MS = 400;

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
    if (!(await ask({ ...QUESTIONS[kind], choices: CHOICES, sideBySide: true }))) return false;
    return grant.mutateAsync(kind).then(
      () => true,
      () => false,
    );
  }

  return async (kind: ConsentKind): Promise<boolean> => {
    if (!(await obtain('general'))) return false;
    if (kind === 'general') return true;
    if (!given.general) await new Promise((resume) => setTimeout(resume, BETWEEN_QUESTIONS_MS));
    return obtain('photo');
  };
}
