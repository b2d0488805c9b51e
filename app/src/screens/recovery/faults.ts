import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { VaultFault } from '@/stores/vault.store';

interface Explanation {
  icon: LucideIcon;
  title: string;
  text: string;
  /** Only then is replacing the diary offered. */
  mayBeLost: boolean;
}

export const FAULTS: Record<VaultFault, Explanation> = {
  keychain: {
    icon: KeyRound,
    title: 'Your diary’s key can’t be reached',
    text: 'This phone’s secure storage didn’t answer. Nothing has been changed. If trying again doesn’t help, restart your phone.',
    mayBeLost: false,
  },
  'disk-full': {
    icon: HardDrive,
    title: 'Your phone is out of storage',
    text: 'Your diary needs a little room to open. Free some space, then try again. Don’t remove Skin Diary: your diary would go with it.',
    mayBeLost: false,
  },
  newer: {
    icon: CircleArrowUp,
    title: 'Update Skin Diary',
    text: 'Your diary was last saved by a newer version of the app. It will open as you left it once you have updated.',
    mayBeLost: false,
  },
  'missing-key': {
    icon: KeyRound,
    title: 'Your diary’s key is missing',
    text: 'This can happen after moving to a new phone. If you still have the old one, export a backup there and restore it here.',
    mayBeLost: true,
  },
  unreadable: {
    icon: FileX,
    title: 'Your diary won’t open',
    text: 'It may be damaged. Nothing has been overwritten. Restart your phone and try again, or restore a backup.',
    mayBeLost: true,
  },
};
