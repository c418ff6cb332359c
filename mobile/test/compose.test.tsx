import { UPLOAD_PART_BYTES } from '@founder-video/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { signOut } from '@/services/signOut';
import { killApp, phone, renderApp, server } from './support/app';
import { press } from './support/controls';
import { files, PhoneFormData, reads } from './support/phoneFiles';

jest.mock('expo-file-system', () => require('./support/phoneFiles'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const mockResize = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release() {},
      renderAsync: async () => ({
        width: 3024,
        height: 4032,
        release() {},
        saveAsync: async () => ({ uri: 'file:///cache/resized' }),
      }),
    }),
  },
}));
globalThis.FormData = PhoneFormData;

const demoFile = (name) =>
  readFileSync(path.join(__dirname, '../../backend/demo/media/tidewrap', name));

/** A real clip, stretched over three parts by a box that players skip. */
function threePartClip() {
  const filler = Buffer.alloc(2 * UPLOAD_PART_BYTES);
  filler.writeUInt32BE(filler.length);
  filler.write('free', 4);
  return Buffer.concat([demoFile('update-2-1/360.mp4'), filler]);
}

const VIDEO = { type: 'video', uri: 'file:///cache/clip.mov', fileName: null, duration: 59_900 };
const PHOTO = { type: 'image', uri: 'file:///cache/photo.heic', mimeType: 'image/heic' };
const picked = (...assets) => ({ canceled: false, assets });

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  picker.getPendingResultAsync.mockResolvedValue(null);
  reads.length = 0;
  files.clear();
  files.set(VIDEO.uri, threePartClip());
  files.set('file:///cache/resized', demoFile('update-2-1/poster.webp'));
});

const keptFiles = () => [...files.keys()].filter((uri) => uri.includes('/documents/'));

async function openCompose() {
  const founder = await server.founderOf(await server.startup());
  await renderApp({ as: founder, url: '/compose' });
  fireEvent.changeText(await screen.findByLabelText("What's new?"), 'We shipped.');
  return founder;
}

test('denied access shows a sheet that leads to system settings', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await openCompose();

  await press('Camera');
  await press('Record a video');
  await screen.findByText('Camera access is off');
  await press('Not now');
  await waitFor(() => expect(screen.queryByText('Camera access is off') === null).toBe(true));
  expect(openSettings).not.toHaveBeenCalled();

  await press('Library');
  await screen.findByText('Photo access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('files picked offline wait, go up a part at a time on reconnect, and are published', async () => {
  const founder = await openCompose();
  phone.setOnline(false);
  picker.launchImageLibraryAsync.mockResolvedValue(
    picked(PHOTO, VIDEO, { ...VIDEO, duration: 61_000 }),
  );
  await press('Library');
  await screen.findByText('This video is too long. The limit is 60 seconds.');
  await waitFor(() => expect(screen.getAllByText(/^Paused/).length).toBe(2));
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
  expect(picker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    videoExportPreset: picker.VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  });

  // The system may empty the picker's cache at any time.
  files.delete(VIDEO.uri);
  phone.setOnline(true);
  await waitFor(() => expect(screen.getAllByText('Ready').length).toBe(2), { timeout: 90_000 });
  expect(reads).toHaveLength(4);
  expect(Math.max(...reads)).toBe(UPLOAD_PART_BYTES);

  await press('Publish');
  await screen.findByText('Update published');
  const { items } = await founder.call('listStartupUpdates', { params: { id: founder.startupId } });
  expect(items).toMatchObject([
    { text: 'We shipped.', media: [{ type: 'photo' }, { type: 'video' }] },
  ]);
  expect(keptFiles()).toEqual([]);
});

test('a photo and the draft survive the app being ended behind the camera, but not a sign-out', async () => {
  await openCompose();
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await press('Camera');
  await press('Take a photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  killApp();
  picker.getPendingResultAsync.mockResolvedValue(picked(PHOTO));
  await renderApp({ url: '/compose' });
  await screen.findByText('Ready');
  expect(screen.getByLabelText("What's new?")).toHaveDisplayValue('We shipped.');
  expect(keptFiles()).toHaveLength(1);

  await signOut({ keepUnsent: false });
  await waitFor(() => expect(keptFiles()).toEqual([]));
});
