import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import type { Handle } from '../../handle';
import { Card, Choice, Toggle, type CardProps } from '../parts';

const SCANS = {
  match: 'Matches',
  fail: 'Fails',
  cancel: 'Is cancelled',
  lockout: 'Is locked out',
  wait: 'Keeps looking',
};

export function LockCard(props: CardProps) {
  const { handle, state, relaunch } = props;
  const [sentAway, setSentAway] = useState<Handle>();
  const isAway = sentAway === handle;

  function leaveOrReturn() {
    handle.setInForeground(isAway);
    setSentAway(isAway ? undefined : handle);
  }

  return (
    <Card icon={ScanFace} title="Lock">
      <Choice
        label="Face ID"
        value={state.biometrics}
        options={SCANS}
        onChange={(biometrics) => handle.controls.set({ biometrics })}
      />
      <Toggle {...props} label="Phone has a passcode" flag="hasPasscode" />
      <div className="panel-buttons">
        <button onClick={leaveOrReturn}>{isAway ? 'Return to the app' : 'Leave the app'}</button>
        <button onClick={() => relaunch()}>Relaunch</button>
      </div>
    </Card>
  );
}
