import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { requiredContext } from '@/lib/required-context';
import type { ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';

type Wording = Omit<DialogProps, 'actions' | 'onDismiss'>;

interface Question<Answer> extends Wording {
  choices: readonly { label: string; variant: ButtonProps['variant']; answer: Answer }[];
}

/** Shows a dialog, and resolves once it has closed: with the chosen answer, or `null` if dismissed. */
type Ask = <const Answer>(question: Question<Answer>) => Promise<Answer | null>;

const [AskContext, useAsk] = requiredContext<Ask>('AskProvider');
export { useAsk };

const AskingContext = createContext(false);

/** True while a dialog is open. */
export const useIsAsking = () => use(AskingContext);

export function AskProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<DialogProps | null>(null);
  const settle = useRef<() => void>(undefined);

  useEffect(() => {
    if (!dialog) settle.current?.();
  }, [dialog]);

  const ask = useCallback<Ask>(
    ({ choices, ...wording }) =>
      new Promise((resolve) => {
        const close = (answer: Parameters<typeof resolve>[0]) => () => {
          settle.current = () => resolve(answer);
          setDialog(null);
        };
        // A question that is still open counts as dismissed.
        settle.current?.();
        settle.current = () => resolve(null);
        Keyboard.dismiss();
        setDialog({
          ...wording,
          actions: choices.map(({ answer, ...choice }) => ({ ...choice, onPress: close(answer) })),
          onDismiss: close(null),
        });
      }),
    [],
  );

  return (
    <AskContext value={ask}>
      <View aria-hidden={dialog !== null} collapsable={false} className="flex-1">
        <AskingContext value={dialog !== null}>{children}</AskingContext>
      </View>
      {dialog && <Dialog {...dialog} />}
    </AskContext>
  );
}

interface Confirmation extends Wording {
  confirm: string;
  cancel?: string;
}

/** A yes-or-no question. The `danger` tone makes the confirming button red. */
export function useConfirm() {
  const ask = useAsk();
  return useCallback(
    async ({ confirm, cancel = 'Cancel', ...wording }: Confirmation) =>
      (await ask({
        ...wording,
        choices: [
          {
            label: confirm,
            variant: wording.tone === 'danger' ? 'danger' : 'primary',
            answer: true,
          },
          { label: cancel, variant: 'tertiary', answer: false },
        ],
      })) === true,
    [ask],
  );
}
