import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import { TAG_ICONS } from '@/components/tag-icons';
import { TAG_NAMES, TAGS } from '@/domain/entry';
import { SCORE_SCALE, SCORES } from '@/domain/score';
import type { Search } from '@/domain/search';
import { toggled } from '@/lib/toggled';
import { useBackdrop } from '@/stores/calendar.store';

interface Filter {
  id: string;
  label: string;
  icon?: LucideIcon;
  selected: boolean;
  /** The search with this filter switched over. */
  switched: Search;
}

/** Every filter there is, in the groups that the sheet shows. */
export function useFilters(search: Search): { title: string; filters: Filter[] }[] {
  const { scores, tags, seriesIds, hasPhoto } = search;
  const courses = useBackdrop().data?.products ?? [];
  const productNames = new Map(courses.map(({ seriesId, name }) => [seriesId, name]));

  return [
    {
      title: 'Any of these scores',
      filters: SCORES.map((score) => ({
        id: String(score),
        label: `${score} · ${SCORE_SCALE[score].word}`,
        selected: scores.includes(score),
        switched: { ...search, scores: toggled(scores, score) },
      })),
    },
    {
      title: 'All of these tags',
      filters: TAGS.map((tag) => ({
        id: tag,
        label: TAG_NAMES[tag],
        icon: TAG_ICONS[tag],
        selected: tags.includes(tag),
        switched: { ...search, tags: toggled(tags, tag) },
      })),
    },
    {
      title: 'Photos',
      filters: [
        {
          id: 'photo',
          label: 'Has a photo',
          icon: Camera,
          selected: hasPhoto,
          switched: { ...search, hasPhoto: !hasPhoto },
        },
      ],
    },
    {
      title: 'All of these products',
      filters: [...productNames].reverse().map(([id, label]) => ({
        id,
        label,
        selected: seriesIds.includes(id),
        switched: { ...search, seriesIds: toggled(seriesIds, id) },
      })),
    },
  ].filter(({ filters }) => filters.length > 0);
}
