import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Disclosure } from '@/domain/ai/disclosure';

export const FEATURE_NAMES: Record<Disclosure['feature'], string> = {
  summary: 'AI summary',
  label: 'Label reading',
  'photo-analysis': 'Photo description',
  weather: 'Weather',
};

export const CONTENTS = {
  text: { icon: FileText, one: 'Text', many: 'Text' },
  photo: { icon: Image, one: 'Photo', many: 'Photos' },
  position: { icon: MapPin, one: 'Rough location', many: 'Locations' },
} satisfies Record<Disclosure['content'], unknown>;
