import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { ListRow, ListSection } from '@/components/List';
import { ErrorNotice } from '@/components/Notice';
import { PICK_LIMIT } from '@/domain/photos/library';
import { Page } from '@/layouts/Page.layout';

export interface ChoosePhotosProps {
  busy: boolean;
  error: unknown;
  onChoose(): void;
}

export function ChoosePhotos({ busy, error, onChoose }: ChoosePhotosProps) {
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label="Choose photos" busy={busy} onPress={onChoose} />
    </>
  );
  return (
    <Page title="Add photos" footer={footer}>
      <Hero
        icon={Images}
        title="Use photos you already have"
        text={`Choose up to ${PICK_LIMIT} at a time. Skin Diary sees only the ones you pick.`}
      >
        <ListSection>
          <ListRow
            icon={CalendarDays}
            title="Placed by date"
            description="Each goes on the day it was taken"
          />
          <ListRow
            icon={Crop}
            title="Framed by you"
            description="Crop each one to match the others"
          />
          <ListRow
            icon={ShieldCheck}
            title="Kept private"
            description="Encrypted, with the location removed"
          />
        </ListSection>
      </Hero>
    </Page>
  );
}
