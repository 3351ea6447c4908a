import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { createDocumentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const picker = createDocumentPicker();

beforeEach(() => jest.resetAllMocks());

describe.each([
  { platform: 'iOS', uri: 'file:///tmp/Inbox/my%20export.csv' },
  { platform: 'Android', uri: 'content://downloads/document/12' },
])('on $platform', ({ uri }) => {
  beforeEach(() =>
    pick.mockResolvedValue([{ uri, name: 'my export.csv', size: 76 }]),
  );

  test('reports the name and size without copying the file', async () => {
    expect(await picker.pickDocument()).toMatchObject({
      name: 'my export.csv',
      byteCount: 76,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('picks a copy of any file type', async () => {
    await picker.pickDocument();
    expect(pick).toHaveBeenCalledWith({ mode: 'import' });
  });

  test('copies into the cache and returns a decoded path', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20cache/1/picked-document' },
    ]);
    const picked = await picker.pickDocument();
    expect(await picked.createLocalCopy()).toBe('/app cache/1/picked-document');
    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri, fileName: 'picked-document' }],
      destination: 'cachesDirectory',
    });
  });

  test('rejects when the copy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);
    const picked = await picker.pickDocument();
    await expect(picked.createLocalCopy()).rejects.toThrow('No space');
  });

  test('saves a copy from a percent-encoded URI', async () => {
    saveDocuments.mockResolvedValue([{ uri, name: 'a.json', error: null }]);
    expect(
      await picker.saveDocument('/app cache/a.json', 'application/json'),
    ).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///app%20cache/a.json'],
      fileName: 'a.json',
      mimeType: 'application/json',
      copy: true,
    });
  });
});

test('a cancelled pick resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await picker.pickDocument()).toBeNull();
});

test('any other pick failure rejects', async () => {
  pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });
  await expect(picker.pickDocument()).rejects.toEqual({
    code: 'ASYNC_OP_IN_PROGRESS',
  });
});

test('a cancelled save resolves to "cancelled"', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await picker.saveDocument('/a.json', 'application/json')).toBe(
    'cancelled',
  );
});

test('a save that resolves with an error rejects', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);
  await expect(
    picker.saveDocument('/a.json', 'application/json'),
  ).rejects.toThrow('No output stream');
});
