import type { Files } from '@/ports/files';
import type { Sharing } from '@/ports/sharing';
import { chooseFiles } from './choose-files';
import { unshared } from './crypto';

function download(name: string, content: BlobPart) {
  const href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export function createSharing(files: Files): Sharing {
  return {
    shareFile: async (uri) =>
      download(uri.slice(uri.lastIndexOf('/') + 1), unshared(await files.read(uri))),
    shareText: async (text) => download('Skin Diary.txt', text),
    async pickFile() {
      const [file] = await chooseFiles();
      if (!file) return null;
      const uri = `${files.scratch}/picked/${crypto.randomUUID()}`;
      await files.write(uri, new Uint8Array(await file.arrayBuffer()));
      return { uri, name: file.name, size: file.size };
    },
  };
}
