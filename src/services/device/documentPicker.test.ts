import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createDeviceDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const uri = 'file:///cache/DocumentPicker/1.csv';
const { pickDocument } = createDeviceDocumentPicker();

it('returns the cached copy with its original name and size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Move.csv', size: 120 }] });

  await expect(pickDocument()).resolves.toEqual({ uri, fileName: 'Move.csv', sizeBytes: 120 });
});

it('measures the copy when the provider reports no size', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Move.csv', size: null }] });
  File.mockImplementation(() => ({ size: 4096 }));

  await expect(pickDocument()).resolves.toMatchObject({ sizeBytes: 4096 });
});

it('returns null on cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(pickDocument()).resolves.toBeNull();
});
