import Server from 'lucide-react-native/icons/server';
import { useEffect, useState } from 'react';
import type { FakeMode } from '../../../server/fake-modes';
import { Card, Choice, Toggle, type CardProps } from '../parts';

const MODES: Record<FakeMode, string> = {
  ok: 'Answers',
  slow: 'Is slow',
  delay: 'Times out',
  drop: 'Drops the call',
  '500': 'Fails with 500',
  limit: 'Is at its limit',
  unsafe: 'Diagnoses',
  'cut-off': 'Is cut off',
  empty: 'Says nothing',
};

/** The mode after the request, or `null` when the dev API isn't running. */
const askMode = (apiUrl: string, request?: RequestInit): Promise<FakeMode | null> =>
  fetch(`${apiUrl}/dev/fake-mode`, request)
    .then((response) => response.json())
    .then(
      (reply: { mode: FakeMode }) => reply.mode,
      () => null,
    );

export function NetworkCard(props: CardProps) {
  const { apiUrl } = props.handle.device.network;
  const [mode, setMode] = useState<FakeMode | null>('ok');
  useEffect(() => void askMode(apiUrl).then(setMode), [apiUrl]);

  const change = (wanted: FakeMode) =>
    askMode(apiUrl, { method: 'PUT', body: JSON.stringify({ mode: wanted }) }).then(setMode);

  return (
    <Card icon={Server} title="Network">
      {mode ? (
        <Choice label="Fake server" value={mode} options={MODES} onChange={change} />
      ) : (
        <p>The dev API isn’t answering at {apiUrl}.</p>
      )}
      <Toggle {...props} label="Airplane mode" flag="airplaneMode" />
    </Card>
  );
}
