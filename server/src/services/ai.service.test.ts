import { MAX_LABEL_CHARACTERS } from '@skin-diary/contract';

import { startApi } from '../testing/api';
import { photo } from '../testing/client';

test('a withheld reply is not repeated in the error', async () => {
  const api = await startApi();
  api.upstream.says({ text: 'You logged 24 days. This may be rosacea.' });

  const { status, outcome, body } = await api.summary();

  expect([status, outcome]).toEqual([422, 'reply_withheld']);
  expect(JSON.stringify(body)).not.toMatch(/rosacea|24/);
});

test('the check reads a summary against the notes that came with it', async () => {
  const api = await startApi();
  api.upstream.says({ text: 'On 9 May you wrote that your eczema was itchy.' });
  const withNotes = async (notes) =>
    (await api.post('/ai/summary', { stats: '1 day', notes })).outcome;

  expect(await withNotes('9 May: eczema itchy')).toBe('ok');
  expect(await withNotes('9 May: itchy')).toBe('reply_withheld');
});

test('links, images and HTML are taken out of a reply', async () => {
  const api = await startApi();
  api.upstream.says({
    text: 'You logged [24 days](https://a.example).![](https://a.example/p.png)<img src=x>',
  });

  expect((await api.summary()).body).toEqual({ text: 'You logged 24 days.' });
});

describe('a label', () => {
  const longest = '🌿'.repeat(MAX_LABEL_CHARACTERS);

  test.each([
    [
      { name: ' Eczema Relief\nCream ', brand: 'Avène' },
      { name: 'Eczema Relief Cream', brand: 'Avène' },
    ],
    [
      { name: 'Adapalene 0.1%', brand: '' },
      { name: 'Adapalene 0.1%', brand: null },
    ],
    [
      { name: '수분 크림', brand: 'N/A' },
      { name: '수분 크림', brand: null },
    ],
    [
      { name: longest, brand: null },
      { name: longest, brand: null },
    ],
  ])('read as %j is returned tidied', async (read, expected) => {
    const api = await startApi();
    api.upstream.says(read);

    expect((await api.post('/ai/label', photo())).body).toEqual(expected);
  });

  test.each([
    [{ name: '', brand: 'CeraVe' }, 'label_unreadable'],
    [{ name: 'Unknown', brand: null }, 'label_unreadable'],
    [{ name: `${longest}a`, brand: null }, 'label_unreadable'],
    [{ name: 'Cream', brand: 'You have rosacea' }, 'reply_withheld'],
    [{ name: 'Apply this cream twice daily', brand: null }, 'reply_withheld'],
    ['I’m sorry, I can’t read that.', 'reply_incomplete'],
  ])('read as %j gives %s', async (read, outcome) => {
    const api = await startApi();
    api.upstream.says(read);

    expect((await api.post('/ai/label', photo())).outcome).toBe(outcome);
  });
});
