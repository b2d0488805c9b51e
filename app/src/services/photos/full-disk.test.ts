import { openTestSession } from '@skin-diary/stand-ins/testing';
import { explain } from '@/domain/problem';
import { pickPictures } from './library';

test.each([
  ['No space left on device', 'out of storage'],
  ['Unsupported format', 'couldn’t be opened as a photo'],
])('a picker that fails with “%s” says “%s”', async (message, said) => {
  const session = await openTestSession();
  session.device.images.pick = () => Promise.reject(new Error(message));
  expect(await pickPictures(session, 1).catch(explain)).toContain(said);
});
