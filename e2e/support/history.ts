import { makeJpeg } from '@skin-diary/stand-ins/node';
import { addDays, type Day } from '@/domain/day';

export const csvFile = (name: string, content: string | Buffer) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

const MOODS = ['rad', 'good', 'meh', 'bad', 'awful'];
const ACTIVITIES = [
  'work | bad sleep',
  'walk',
  '',
  'deadline | work',
  'swimming | friends',
  'stressed',
  '',
];
const NOTES = [
  '',
  'Cheeks felt tight<br>Better by the <b>evening</b>',
  '',
  'Cold wind, dry chin',
  '',
];

/** `count` rows in Daylio's layout, newest first. Every tenth shares its day with the next. */
export function daylioExport(count: number, last: Day): string {
  const rows = Array.from({ length: count }, (_, index) => {
    const day = addDays(last, Math.floor(index / 10) - index);
    const mood = MOODS[Math.round(1.8 + 1.3 * Math.sin(index / 7) + 0.7 * Math.sin(index * 1.9))];
    const [weekday, date, month] = new Date(day).toUTCString().split(/,? /);
    const time = index % 10 ? '9:05 pm' : '8:10 am';
    return `${day},${date} ${month},${weekday},${time},${mood},"${ACTIVITIES[index % 7]}","","${NOTES[index % 5]}"`;
  });
  return ['\ufefffull_date,date,weekday,time,mood,activities,note_title,note', ...rows].join('\n');
}

/** The JPEG with an EXIF block: its orientation, and a capture time at UTC−8. */
export function cameraFile(jpeg: Uint8Array, time: string | null, orientation = 1) {
  const file = { name: `${time?.replace(/\D/g, '') ?? 'saved'}.jpg`, mimeType: 'image/jpeg' };
  if (!time) return { ...file, buffer: Buffer.from(jpeg) };
  const exif = [
    'ffe1 0067 457869660000 4d4d002a 00000008',
    `0002 0112 0003 00000001 000${orientation}0000 8769 0004 00000001 00000026 00000000`,
    '0002 9003 0002 00000014 00000044 9011 0002 00000007 00000058 00000000',
  ];
  const head = Buffer.from(exif.join('').replaceAll(' ', ''), 'hex');
  const parts = [jpeg.subarray(0, 2), head, Buffer.from(`${time}\0-08:00\0`), jpeg.subarray(2)];
  return { ...file, buffer: Buffer.concat(parts) };
}

/** 160 by 120: red on the left and blue on the right. */
export const redAndBlue = () =>
  makeJpeg({ width: 160, height: 120 }, (x) => (x < 80 ? [255, 0, 0] : [0, 0, 255]));
