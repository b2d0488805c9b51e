import { StackActions, useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loaded';
import { ErrorNotice } from '@/components/Notice';
import type { Day } from '@/domain/day';
import { captureOf } from '@/domain/photos/library';
import { centreCrop, type Angle } from '@/domain/photos/photo';
import { explain } from '@/domain/problem';
import { Page } from '@/layouts/Page.layout';
import type { Rect } from '@/ports/images';
import { useToday } from '@/stores/clock';
import { useDraftLibraryPhoto } from '@/stores/history.store';
import { usePicked } from '../hooks/usePicked';
import { CropPage } from './CropPage';
import { OtherDayOffer } from './OtherDayOffer';

export function OnePhoto({ date, angle }: { date: Day; angle: Angle }) {
  const navigation = useNavigation();
  const today = useToday();
  const { picked, pick, error, busy } = usePicked(1);
  const draft = useDraftLibraryPhoto();
  const picture = picked?.pictures[0];

  async function pickOrLeave() {
    if ((await pick())?.length === 0 && navigation.isFocused()) navigation.goBack();
  }
  const onOpened = useEffectEvent(pickOrLeave);
  useEffect(() => void onOpened(), []);

  if (!picture) {
    const action = { label: 'Choose a photo', onPress: pickOrLeave };
    return (
      <Page title="Crop photo">
        {error ? (
          <EmptyState
            icon={ImageOff}
            tone="warning"
            title="No photo was added"
            text={explain(error)}
            action={action}
          />
        ) : (
          <Loading />
        )}
      </Page>
    );
  }

  const keep = (crop: Rect, day: Day) =>
    draft.mutate(
      { picture, crop, angle, date: day },
      {
        onSuccess: () =>
          navigation.dispatch(
            day === date ? StackActions.pop() : StackActions.replace('Entry', { date: day }),
          ),
      },
    );
  const taken = captureOf(picture)?.date ?? date;

  const footer = (currentCrop: () => Rect) => (
    <>
      <ErrorNotice error={error ?? draft.error} />
      {taken !== date && taken <= today && (
        <OtherDayOffer date={taken} angle={angle} onMove={() => keep(currentCrop(), taken)} />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Change"
          variant="tertiary"
          className="flex-1"
          disabled={busy || draft.isPending}
          onPress={pick}
        />
        <Button
          label="Use photo"
          className="flex-1"
          busy={draft.isPending}
          onPress={() => keep(currentCrop(), date)}
        />
      </View>
    </>
  );
  return (
    <CropPage
      key={picture.uri}
      picture={picture}
      crop={centreCrop(picture)}
      date={date}
      angle={angle}
      footer={footer}
    />
  );
}
