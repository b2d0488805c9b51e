import { nodeCrypto } from '@skin-diary/stand-ins/node';
import { openTestSession } from '@skin-diary/stand-ins/testing';
import { addEveryRecord } from '@/storage/testing/every-record';
import { openVault } from '@/storage/vault';
import { exportBackup } from '../export';
import { openBackup } from '../import';
import { restoreBackup } from '../restore';

export const PASSWORD = 'skinlog2024';
export const NOW = new Date('2027-01-07T12:00:00Z');

const derived = new Map();

/** The real derivation, run once for each password and salt. */
function deriveKey(password, salt, iterations) {
  const name = [password, salt, iterations].join('|');
  if (!derived.has(name)) derived.set(name, nodeCrypto.deriveKey(password, salt, iterations));
  return derived.get(name);
}

export async function openPhone(options) {
  const phone = await openTestSession(options);
  phone.device.crypto.deriveKey = deriveKey;
  return phone;
}

export async function fullPhone() {
  const phone = await openPhone();
  await addEveryRecord(phone);
  return phone;
}

/** A phone with a small diary of its own, for a backup to replace. */
export const usedPhone = () =>
  openPhone({
    seed: {
      entries: [
        { date: '2025-05-05', score: 5, photos: ['front'] },
        { date: '2027-01-06', score: 3 },
      ],
    },
  });

export async function backupOf(phone, password = PASSWORD) {
  const { uri } = await exportBackup(phone, password, NOW);
  return Buffer.from(await phone.device.files.read(uri));
}

export async function openBytes({ device }, bytes, password = PASSWORD, job) {
  const uri = `${device.files.scratch}/picked`;
  await device.files.write(uri, bytes);
  return openBackup(device, uri, password, job);
}

/** Returns the restored diary. */
export async function restoreOn(phone, bytes, password) {
  await restoreBackup(phone.device, await openBytes(phone, bytes, password), phone.diary);
  return openVault(phone.device);
}
