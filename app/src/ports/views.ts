import type { ComponentType, Ref } from 'react';
import type { Picture } from './images';

export interface ViewfinderHandle {
  /** Never mirrored, whichever camera took it. */
  capture(): Promise<Picture>;
}

/** Fills its parent. The front camera's preview is mirrored. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'front' | 'back';
  onReady(): void;
  onError(): void;
}

/** Fills its parent, and reports retail barcodes for as long as one is in view. */
export interface BarcodeScannerProps {
  onScan(digits: string): void;
}

/** A compact control that shows its value and opens the system picker. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string;
  min?: string;
  max?: string;
  onChange(value: string): void;
}

/** Fills its parent. */
export interface PdfPreviewProps {
  pdf: Uint8Array;
  onError(): void;
}

/** Views that only the device can draw. */
export interface Views {
  Viewfinder: ComponentType<ViewfinderProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  Picker: ComponentType<PickerProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
}
