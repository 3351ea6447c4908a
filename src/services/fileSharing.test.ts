import { createTestAdapters } from '../../test/support/createTestAdapters';
import { removeSharedFiles, shareTemporaryFile } from './fileSharing';

const RETENTION_MILLISECONDS = 300_000;

let adapters;

function shareCard() {
  return shareTemporaryFile(adapters, {
    temporaryPath: adapters.disk.writeTemporaryFile('png', 'card bytes'),
    fileName: 'card.png',
    mimeType: 'image/png',
  });
}

beforeEach(async () => {
  adapters = await createTestAdapters({ scenario: null });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('shares the file under its name from the share directory', async () => {
  await shareCard();
  expect(adapters.shareSheet.sharedFiles).toMatchObject([
    {
      path: expect.stringMatching(/^\/app\/Caches\/share\/.+\/card\.png$/),
      mimeType: 'image/png',
      text: 'card bytes',
    },
  ]);
});

test('removes the file at once without a retention time', async () => {
  await shareCard();
  expect(adapters.disk.listFilePaths()).toEqual([]);
});

test('resolves when only the removal fails', async () => {
  jest
    .spyOn(adapters.fileSystem, 'removePath')
    .mockRejectedValue(new Error('EBUSY'));
  await expect(shareCard()).resolves.toBeUndefined();
});

describe('with a retention time', () => {
  beforeEach(() => {
    adapters.shareSheet.fileRetentionMilliseconds = RETENTION_MILLISECONDS;
  });

  test('keeps the file until that time has passed', async () => {
    await shareCard();
    await jest.advanceTimersByTimeAsync(RETENTION_MILLISECONDS - 1);
    expect(adapters.disk.listFilePaths()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(adapters.disk.listFilePaths()).toEqual([]);
  });

  test('removing one file keeps a later file of the same name', async () => {
    await shareCard();
    await jest.advanceTimersByTimeAsync(RETENTION_MILLISECONDS - 1);
    await shareCard();
    await jest.advanceTimersByTimeAsync(1);
    expect(adapters.disk.listFilePaths()).toEqual([
      adapters.shareSheet.sharedFiles[1].path,
    ]);
  });

  test('removeSharedFiles removes a file that is still retained', async () => {
    await shareCard();
    await removeSharedFiles(adapters.fileSystem);
    expect(adapters.disk.listFilePaths()).toEqual([]);
  });

  test.each([
    ['fileSystem', 'moveFile'],
    ['shareSheet', 'shareFile'],
  ])('rejects and leaves no file when %s.%s fails', async (adapter, method) => {
    jest.spyOn(adapters[adapter], method).mockRejectedValue(new Error('EIO'));
    await expect(shareCard()).rejects.toThrow('EIO');
    expect(adapters.disk.listFilePaths()).toEqual([]);
  });
});
