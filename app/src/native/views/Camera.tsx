import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Permission } from '@/ports/permission';
import type { BarcodeScannerProps, ViewfinderProps } from '@/ports/views';
import { permissionState } from '../permission';

const RETAIL_BARCODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export const cameraPermission: Permission = {
  check: () => Camera.getCameraPermissionsAsync().then(permissionState),
  request: () => Camera.requestCameraPermissionsAsync().then(permissionState),
};

export function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      const picture = await camera.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('The camera is not running.');
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));

  return (
    <CameraView
      // iOS reports that it is ready only when a session starts, not when the camera changes.
      key={facing}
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
