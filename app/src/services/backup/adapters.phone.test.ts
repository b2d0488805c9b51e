import { createNodeDevice } from '@skin-diary/stand-ins/testing';
import { crypto } from '@/native/crypto';
import { files } from '@/native/files';
import { keychain } from '@/native/keychain';
import { sql } from '@/native/sql';
import { dumpDiary } from '@/storage/testing/dump';
import { openVault } from '@/storage/vault';
import { backupOf, fullPhone, openBytes, PASSWORD, restoreOn } from './testing/backups';
import { readBackup } from './testing/second-reader';

test('the phone’s cipher, files and database restore a backup made elsewhere, and write the same one', async () => {
  const source = await fullPhone();
  const bytes = await backupOf(source);
  const device = { ...createNodeDevice().device, crypto, files, keychain, sql };

  await expect(openBytes({ device }, bytes, 'skinlog2025')).rejects.toThrow('Wrong password');
  const diary = await restoreOn({ device, diary: await openVault(device) }, bytes);
  expect(await dumpDiary(diary)).toEqual({
    ...(await dumpDiary(source.diary)),
    settings: expect.anything(),
  });
  expect(readBackup(await backupOf({ device, diary }), PASSWORD).records).toEqual(
    readBackup(bytes, PASSWORD).records,
  );
  await diary.close();
});
