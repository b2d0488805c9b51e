import { exportApp } from '../../dev/browser/host/export';
import { startApi } from './api-server';

export default async function globalSetup() {
  const [api] = await Promise.all([startApi(), exportApp()]);
  process.env.TEST_API_URL = api.url;
  return api.close;
}
