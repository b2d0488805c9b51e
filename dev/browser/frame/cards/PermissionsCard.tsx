import { PERMISSIONS, type PermissionName } from '@skin-diary/stand-ins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card, Choice, type CardProps } from '../parts';

const NAMES = {
  camera: 'Camera',
  location: 'Location',
  notifications: 'Notifications',
  sleep: 'Sleep',
};
const STANDINGS = {
  allows: 'Will allow',
  refuses: 'Will refuse',
  granted: 'Allowed',
  denied: 'Refused',
};
type Standing = keyof typeof STANDINGS;

export function PermissionsCard({ handle, state: { permissions, answers } }: CardProps) {
  function standingOf(name: PermissionName): Standing {
    const state = permissions[name];
    if (state !== 'unasked') return state;
    return answers[name] === 'granted' ? 'allows' : 'refuses';
  }

  function change(name: PermissionName, standing: Standing) {
    handle.controls.set({
      permissions: {
        [name]: standing === 'allows' || standing === 'refuses' ? 'unasked' : standing,
      },
      answers: { [name]: standing === 'refuses' ? 'denied' : 'granted' },
    });
    // The app looks again when it comes back from the system settings.
    handle.setInForeground(true);
  }

  return (
    <Card icon={ShieldCheck} title="Permissions">
      {PERMISSIONS.map((name) => (
        <Choice
          key={name}
          label={NAMES[name]}
          value={standingOf(name)}
          options={STANDINGS}
          onChange={(standing) => change(name, standing)}
        />
      ))}
    </Card>
  );
}
