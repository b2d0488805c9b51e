import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useConfirm } from '@/components/ask';
import { Button } from '@/components/Button';
import { counted } from '@/domain/format';
import { PICK_LIMIT, type Placement } from '@/domain/photos/library';
import { useToday } from '@/stores/clock';
import { usePicked } from '../hooks/usePicked';
import { usePlacements } from '../hooks/usePlacements';
import { AddedPhotos } from './AddedPhotos';
import { ChoosePhotos } from './ChoosePhotos';
import { CropPage } from './CropPage';
import { PlacementList } from './PlacementList';

export function SeveralPhotos() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useToday();
  const { picked, pick, busy, error } = usePicked(PICK_LIMIT);
  const placements = usePlacements();
  const [cropping, setCropping] = useState<Placement | null>(null);
  const { rows, added, progress } = placements;

  usePreventRemove(rows.length > 0, async ({ data }) => {
    if (cropping || progress !== null) return setCropping(null);
    const leave = await confirm({
      title: `Leave without adding ${counted(rows.length, 'photo')}?`,
      text: 'Your library stays as it is. The crops and scores you chose here will be lost.',
      tone: 'danger',
      confirm: 'Leave',
      cancel: 'Stay here',
    });
    if (leave) navigation.dispatch(data.action);
  });

  async function onChoose() {
    const pictures = await pick();
    if (pictures?.length) placements.start(pictures);
  }

  if (rows.length === 0) {
    const picker = { busy, error, onChoose };
    return added.length > 0 ? (
      <AddedPhotos added={added} {...picker} />
    ) : (
      <ChoosePhotos {...picker} />
    );
  }
  // The list stays mounted under the crop page, so that it keeps its place.
  return (
    <>
      <View aria-hidden={cropping !== null} collapsable={false} className="flex-1">
        <PlacementList
          placements={placements}
          unreadable={picked?.unreadable ?? 0}
          onCrop={setCropping}
        />
      </View>
      {cropping && (
        <View role="dialog" aria-modal aria-label="Crop photo" className="absolute inset-0">
          <CropPage
            {...cropping}
            date={cropping.date ?? today}
            footer={(currentCrop) => (
              <Button
                label="Use this crop"
                onPress={() => {
                  placements.change(cropping, { crop: currentCrop() });
                  setCropping(null);
                }}
              />
            )}
          />
        </View>
      )}
    </>
  );
}
