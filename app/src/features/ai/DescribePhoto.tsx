import type { DatedPhoto } from '@/domain/photo';

export function DescribePhoto(_props: { photo: DatedPhoto }) {
  return null;
}
