import { block, heading, heightOf, type Block } from './blocks';

export interface Section {
  title: string;
  aside?: string;
  /** Stands above the rows on every page that the section reaches. */
  lead?: Block;
  rows: Block[];
  /** Moves to the next page rather than be split. Only for a section that is always short. */
  whole?: boolean;
}

const SECTION_GAP = 16;

function opening({ title, aside, lead }: Section, continued = false): Block[] {
  return [heading(continued ? `${title} (continued)` : title, aside), ...(lead ? [lead] : [])];
}

/** The whole section, under whatever comes before it. One without rows is left out. */
export function unbroken(section: Section): Block[] {
  return section.rows.length > 0 ? [block(SECTION_GAP), ...opening(section), ...section.rows] : [];
}

/** Fills pages of the given height, starting under `above`. A heading always has a row under it. */
export function paginate(
  sections: readonly Section[],
  room: number,
  above: readonly Block[] = [],
): Block[][] {
  const pages = above.length > 0 ? [[...above]] : [];
  for (const section of sections) {
    const runs = section.whole ? [section.rows] : section.rows.map((row) => [row]);
    runs.forEach((rows, index) => {
      if (rows.length === 0) return;
      const page = pages.at(-1);
      const added = index === 0 ? unbroken({ ...section, rows }) : rows;
      if (page && heightOf(page) + heightOf(added) <= room) page.push(...added);
      else pages.push([...opening(section, index > 0), ...rows]);
    });
  }
  return pages;
}
