import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import type { Device } from '@/ports/device';
import type { LibraryPicture } from '@/ports/images';
import type { Network } from '@/ports/network';
import type { SharedFileType } from '@/ports/sharing';
import {
  createControls,
  createFakeNetwork,
  createFakePermission,
  createStandIns,
  withFaults,
  type ControlPatch,
} from '..';
import { nodeCrypto } from './crypto';
import { createNodeFiles } from './files';
import { toJpeg } from './images';
import { createNodeSql } from './sql';

export { nodeCrypto };
export { drawSwatch, makeJpeg } from './images';

export interface NodeDeviceOptions {
  controls?: ControlPatch;
  /** Answers the app's requests. Without it every request fails, and no socket is opened. */
  fetch?: Network['fetch'];
}

/** What has left through the share sheet, and what the pickers will return. */
export interface Outside {
  sharedFiles: { name: string; type: SharedFileType; bytes: Uint8Array }[];
  sharedTexts: string[];
  fileToPick: { name: string; bytes: Uint8Array } | null;
  picturesToPick: LibraryPicture[];
}

const unreachable = () => Promise.reject(new TypeError('Network request failed'));
const needsScreen = () => Promise.reject(new Error('Node can’t render: replace device.render'));
const Blank = () => null;

/** A whole device in a new temporary folder. Its ports are its own, so a test may replace any call. */
export function createNodeDevice(options: NodeDeviceOptions = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'skin-diary-'));
  const controls = createControls(options.controls);
  const files = createNodeFiles(folder);
  const { closeAll, ...sql } = createNodeSql();
  const outside: Outside = {
    sharedFiles: [],
    sharedTexts: [],
    fileToPick: null,
    picturesToPick: [],
  };
  let secret: string | null = null;

  const device: Device = {
    ...createStandIns(controls),
    ...withFaults(controls, {
      files,
      sql,
      keychain: { read: async () => secret, write: async (value) => void (secret = value) },
    }),
    crypto: { ...nodeCrypto },
    images: {
      toJpeg,
      pick: async (limit) => outside.picturesToPick.slice(0, limit),
      discard: async ({ uri }) => (uri.startsWith(folder) ? files.remove(uri) : undefined),
    },
    location: {
      permission: createFakePermission(controls, 'location'),
      position: async () => ({ lat: 52.5163, lon: 13.3777 }),
    },
    network: createFakeNetwork(controls, 'http://api.test', options.fetch ?? unreachable),
    render: { viewToPng: needsScreen, htmlToPdf: needsScreen },
    sharing: {
      async shareFile(uri, type) {
        outside.sharedFiles.push({ name: basename(uri), type, bytes: await files.read(uri) });
      },
      shareText: async (text) => void outside.sharedTexts.push(text),
      async pickFile() {
        if (!outside.fileToPick) return null;
        const { name, bytes } = outside.fileToPick;
        const uri = `${files.scratch}/picked/${name}`;
        await files.write(uri, bytes);
        return { uri, name, size: bytes.length };
      },
    },
    system: {
      appVersion: '1.0.0',
      locale: () => ({ tag: 'en-GB', region: 'GB', firstWeekday: 1, uses24HourClock: true }),
      openSettings: async () => controls.set({ settingsOpened: controls.get().settingsOpened + 1 }),
      haptic() {},
      hideSplash() {},
    },
    views: { Viewfinder: Blank, BarcodeScanner: Blank, Picker: Blank, PdfPreview: Blank },
  };

  return {
    device,
    controls,
    outside,
    folder,
    /** Drops the database connections and keeps the files and keychain, as quitting the app does. */
    quit: closeAll,
    dispose() {
      closeAll();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
