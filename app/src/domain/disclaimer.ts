export const DISCLAIMER =
  'Skin Diary is not a medical device. It shows your own records as observations, and does not diagnose or recommend treatment.';

export const AI_DISCLAIMER = `Written by AI, which can make mistakes. ${DISCLAIMER}`;

export const DISCLAIMER_POINTS = {
  records: {
    title: 'It keeps your record',
    text: 'Scores, photos and summaries are your own observations, shown back to you.',
  },
  noAdvice: {
    title: 'It doesn’t diagnose or advise',
    text: 'It can’t tell what a condition is, and it never recommends a treatment.',
  },
  doctor: {
    title: 'It doesn’t replace a doctor',
    text: 'Questions about your skin or your treatment are for a doctor or pharmacist.',
  },
};
