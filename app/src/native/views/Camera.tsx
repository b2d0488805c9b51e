import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Permission } from '@/ports/permission';
import type { BarcodeScannerProps, ViewfinderProps } from '@/ports/views';
import { turned } from '../images';
import { permissionState } from '../permission';
import { NEEDS_EXIF, useTilt } from './tilt';

const RETAIL_BARCODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export const cameraPermission: Permission = {
  check: () => Camera.getCameraPermissionsAsync().then(permissionState),
  request: () => Camera.requestCameraPermissionsAsync().then(permissionState),
};

export function Viewfinder(props: ViewfinderProps) {
  // iOS reports that it is ready only when a session starts, not when the camera changes.
  return <CameraSession key={props.facing} {...props} />;
}

function CameraSession({ ref, facing, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  const readTilt = useTilt(facing);

  useImperativeHandle(ref, () => ({
    async capture() {
      const turnBack = readTilt();
      const picture = await camera.current?.takePictureAsync({
        shutterSound: false,
        exif: NEEDS_EXIF,
      });
      if (!picture) throw new Error('The camera is not running.');
      const degrees = turnBack(picture);
      const { uri, width, height } = degrees === 0 ? picture : await turned(picture, degrees);
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mirror={false}
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function BarcodeScanner({ onScan }: BarcodeScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={RETAIL_BARCODES}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
