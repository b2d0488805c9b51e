import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loaded';
import { useDevice } from '@/stores/context';
import { usePermission } from '@/stores/permission';

interface CameraAccessProps {
  /** Completes "Skin Diary needs the camera to …". */
  purpose: string;
  children: ReactNode;
}

/** Asks for the camera once, and shows its children when it is allowed. */
export function CameraAccess({ purpose, children }: CameraAccessProps) {
  const { cameraPermission, system } = useDevice();
  const { state, request } = usePermission(cameraPermission);
  const asked = useRef(false);

  useEffect(() => {
    if (state !== 'unasked' || asked.current) return;
    asked.current = true;
    void request();
  }, [state, request]);

  if (state === null) return <Loading />;
  if (state === 'granted') return children;
  const need = `Skin Diary needs the camera to ${purpose}.`;
  return state === 'denied' ? (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title="Camera access is off"
      text={`${need} You can allow it in your phone’s settings.`}
      action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
    />
  ) : (
    <EmptyState
      icon={Camera}
      title="Allow the camera"
      text={need}
      action={{ label: 'Continue', onPress: request }}
    />
  );
}
