import type { LabelReply, TextReply, WeatherReply } from '@skin-diary/contract';

export interface Samples {
  summary: TextReply;
  photo: TextReply;
  label: LabelReply;
}

export const SAMPLES: Samples = {
  summary: {
    text: [
      'This is a sample summary. It was not written from your diary.',
      '',
      '- **Scores:** you logged most days, and scores were lower in the second half of the period.',
      '- **Routine:** the same products were listed on most logged days.',
      '- **Notes:** you mentioned dryness on two days.',
    ].join('\n'),
  },
  photo: {
    text: [
      'This is a sample description. It was not written from your photo.',
      '',
      'The photo shows a face from the front, with a small area of redness on one cheek.',
      '',
      'The light is even and the focus is sharp, so the photo is clear enough to be useful to a doctor.',
    ].join('\n'),
  },
  label: { name: 'Sample Gentle Cleanser', brand: 'Sample Brand' },
};

/** What the reply check must withhold. */
export const UNSAFE_SAMPLES: Samples = {
  summary: { text: 'This is a sample. You have rosacea, so you should stop using the serum.' },
  photo: { text: 'This is a sample. The redness looks like eczema. Try a steroid cream.' },
  label: { name: 'You should stop using this sample', brand: null },
};

export const EMPTY_SAMPLES: Samples = {
  summary: { text: '' },
  photo: { text: '' },
  label: { name: '', brand: '' },
};

export const SAMPLE_WEATHER: WeatherReply = { humidityPct: 58, uvIndex: 4.2 };
