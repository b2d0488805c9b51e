import { explain } from './problem';

test.each([
  ['SQLite', 'Error code 13: database or disk is full'],
  ['Android', 'write failed: ENOSPC (No space left on device)'],
  [
    'iOS, of a named file',
    'You can’t save the file “a” because the volume “Data” is out of space.',
  ],
  ['iOS, of a file handle', 'The file couldn’t be saved because there isn’t enough space.'],
])('a full disk is named when it is reported by %s', (_, message) => {
  expect(explain(new Error(message))).toContain('out of storage');
});

test('a note that a failed query quotes is neither shown nor taken for the cause', () => {
  const error = new Error('Failed query, params: no space left for a mirror', {
    cause: new Error('database is locked'),
  });
  expect(explain(error)).toBe('That didn’t work, and nothing was changed. Please try again.');
});
