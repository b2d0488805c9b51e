import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { PhotoSize } from '@/domain/photos/photo';
import { usePhotoUri } from '@/stores/photo.store';

interface SealedPhotoProps {
  filePath: string;
  size: PhotoSize;
  label: string;
  /** Sets the width or height; the other follows at 3:4. */
  className?: string;
  /** Keeps every pixel. Otherwise a phone decodes only as many as the frame shows. */
  zoomable?: boolean;
  onLoad?(): void;
  onError?(): void;
}

/** A photo from the vault, or a placeholder when it can't be read. */
export function SealedPhoto({
  filePath,
  size,
  label,
  className,
  zoomable,
  onLoad,
  onError,
}: SealedPhotoProps) {
  const { data: uri, isError } = usePhotoUri(filePath, size);
  const fail = useEffectEvent(() => onError?.());
  useEffect(() => {
    if (isError) fail();
  }, [isError]);

  return (
    <View
      accessible
      role="img"
      aria-label={isError ? `${label}, which can’t be opened` : label}
      className={twMerge(
        'aspect-3/4 items-center justify-center gap-2 overflow-hidden rounded-2xl bg-surface-secondary',
        className,
      )}
    >
      {uri !== undefined && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          loading="eager"
          allowDownscaling={!zoomable}
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && <Icon icon={ImageOff} size={size === 'full' ? 32 : 18} colour="muted" />}
      {isError && size === 'full' && (
        <Text variant="small" className="px-3 text-center text-muted">
          This photo can’t be opened.
        </Text>
      )}
    </View>
  );
}
