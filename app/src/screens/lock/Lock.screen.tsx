import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Heading, Text } from '@/components/Text';
import { offersPasscode } from '@/domain/lock';
import { methodIcon } from '@/features/lock/method-icon';
import { useLock } from '@/stores/lock.store';
import { LockedLogo } from './components/LockedLogo';
import { TopLayer } from './components/TopLayer';

const TITLE = 'Skin Diary is locked';

export function LockScreen() {
  const { support, failures, lastResult, check } = useLock((lock) => lock);
  const insets = useSafeAreaInsets();
  const biometrics = support?.biometricsName ?? null;
  const hasFallback = support?.biometricsName !== null && offersPasscode(failures);
  const refusal = hasFallback
    ? 'Try again, or use your phone’s passcode.'
    : lastResult === 'failed' && 'That didn’t match. Try again.';

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (refusal) AccessibilityInfo.announceForAccessibility(refusal);
  }, [refusal]);

  return (
    <TopLayer label={TITLE}>
      <View
        tabIndex={-1}
        className="flex-1 bg-background web:outline-none"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-4 pb-3">
          <View className="grow items-center justify-center gap-2 pt-12 pb-4">
            <LockedLogo />
            <Heading level={1} className="mt-4 text-center font-bold text-2xl">
              {TITLE}
            </Heading>
            <Text className="min-h-12 text-center text-muted">
              {refusal || 'Only you can open it.'}
            </Text>
          </View>
          {/* Room for both buttons, so that nothing moves when the second appears. */}
          <View className="min-h-26 justify-end gap-2">
            {hasFallback && (
              <Button
                label="Use passcode"
                variant="secondary"
                icon={methodIcon(null)}
                onPress={() => check({ allowPasscode: true })}
              />
            )}
            <Button
              label={biometrics ? `Unlock with ${biometrics}` : 'Unlock'}
              icon={methodIcon(biometrics)}
              onPress={check}
            />
          </View>
        </ScrollView>
      </View>
    </TopLayer>
  );
}
