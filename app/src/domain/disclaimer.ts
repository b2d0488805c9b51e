export const DISCLAIMER =
  'Skin Diary is not a medical device. It shows your own records as observations, and does not diagnose or recommend treatment.';
