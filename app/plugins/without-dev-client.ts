import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Prebuild applies the development client's plugin wherever the workspace has it installed, which adds
 * a link scheme and a local network permission. A plugin runs once, so this one takes its turn.
 */
export const withoutDevClient = createRunOncePlugin<void>((config) => config, 'expo-dev-client');
