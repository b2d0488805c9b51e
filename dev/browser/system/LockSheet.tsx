import type { LockSheets } from '@skin-diary/stand-ins';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { create } from 'zustand';
import type { UnlockResult } from '@/ports/lock';

const TEST_PASSCODE = '1234';
const SHORTEST_SCAN_MS = 500;

interface Question {
  reason: string;
  answer(result: UnlockResult): void;
}

const useSheet = create<{ scanning: boolean; question: Question | null }>(() => ({
  scanning: false,
  question: null,
}));

export const lockSheets: LockSheets = {
  async showScan(result) {
    useSheet.setState({ scanning: true });
    await Promise.all([result, new Promise((done) => setTimeout(done, SHORTEST_SCAN_MS))]);
    useSheet.setState({ scanning: false });
  },
  askPasscode: (reason) =>
    new Promise<UnlockResult>((answer) =>
      useSheet.setState({ question: { reason, answer } }),
    ).finally(() => useSheet.setState({ question: null })),
};

const openAsModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

function Passcode({ reason, answer }: Question) {
  return (
    <dialog
      ref={openAsModal}
      className="device-passcode"
      aria-label={reason}
      onClose={() => answer('cancelled')}
    >
      <h2>{reason}</h2>
      <p>This browser’s passcode is {TEST_PASSCODE}.</p>
      <input
        aria-label="Passcode"
        inputMode="numeric"
        autoComplete="off"
        onChange={({ target: { value } }) => {
          if (value.length >= TEST_PASSCODE.length)
            answer(value === TEST_PASSCODE ? 'unlocked' : 'failed');
        }}
      />
      <button onClick={() => answer('cancelled')}>Cancel</button>
    </dialog>
  );
}

/** What a phone draws over the app while it checks a face or asks for its passcode. */
export function LockSheet() {
  const { scanning, question } = useSheet();
  if (question) return <Passcode {...question} />;
  return (
    scanning && (
      <div className="device-scan" role="status" aria-label="Checking who you are">
        <ScanFace size={56} strokeWidth={1.5} color="#5fd0b7" />
      </div>
    )
  );
}
