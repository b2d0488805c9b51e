import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const UPLOADER = 'com.google.android.datatransport.runtime';
const SERVICES = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
];
const RECEIVERS = ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'];

const removal = (name: string) => ({
  $: { 'android:name': `${UPLOADER}.${name}`, 'tools:node': 'remove' as const },
});
const isOther = ({ $ }: { $: { 'android:name': string } }) =>
  !$['android:name'].startsWith(UPLOADER);

/** The barcode scanner and Play's billing client bring an uploader that reports usage to Google. */
export const withoutMetricsUploader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    app.service = [...(app.service ?? []).filter(isOther), ...SERVICES.map(removal)];
    app.receiver = [...(app.receiver ?? []).filter(isOther), ...RECEIVERS.map(removal)];
    return mod;
  });
