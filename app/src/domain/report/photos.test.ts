import { keyPhotosOf } from './photos';

test.each([
  [['front', 'left', 'left', 'left'], 'left', '2027-05-02', '2027-05-04'],
  [['left', 'front', 'left', 'front', 'left'], 'front', '2027-05-02', '2027-05-04'],
  [['right', 'front', 'left'], 'front', '2027-05-02', '2027-05-02'],
])('of days with the photos %j, the key ones are %s', (angles, angle, first, latest) => {
  const days = angles.map((taken, index) => ({
    date: `2027-05-0${index + 1}`,
    score: 3,
    photos: [{ angle: taken }],
  }));
  expect(keyPhotosOf(days)).toMatchObject({
    first: { angle, date: first },
    mostIntense: { angle },
    latest: { angle, date: latest },
  });
});
