import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTransfers } from '@kosher/sdk/media/transfers';
import { bytesSource } from '@kosher/sdk/media/sources';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { prepareFile } from '../src/hooks/media/prepare';
import { transfersFor } from '../src/hooks/media/transfers';
import { fileStoreFor } from '../src/platform/files';
import { localFileAt } from '../src/platform/media/local-files';
import { primitivesFor } from '../src/platform/media/primitives';
import { HANDOVER_MS } from '../src/platform/media/types';
import { ChatAttachment } from '../src/screens/media/ChatAttachment';
import { VoiceRecorder } from '../src/screens/media/VoiceRecorder';
import { renderScreen } from './support/render';
import { standInClient } from './support/stand-in-client';

const fixture = (name) => new Uint8Array(readFileSync(join(__dirname, '../../api/test/fixtures', name)));
const PDF = { kind: 'file', type: 'application/pdf', name: 'שיעור פרשת נח.pdf' };

function inCache(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

function readableCopies() {
  const folder = new Directory(Paths.cache, 'readable');
  return folder.exists ? folder.list() : [];
}

async function showSealed(bytes, details) {
  const client = standInClient();
  const attachment = await transfersFor(client, client.auth.state.get().userId).seal(bytesSource(bytes), details);
  await renderScreen(() => <ChatAttachment attachment={attachment} />, { client });
}

test("a file of several parts goes through the phone's store, encrypted", async () => {
  const bytes = Buffer.alloc(600_000, '%PDF-1.4 marker ');
  const store = fileStoreFor('someone');
  const transfers = createTransfers(standInClient(), store, primitivesFor);
  const file = await transfers.seal(bytesSource(bytes), PDF);
  expect(Buffer.from(await store.read(`${file.mediaId}.file`, 0, 600_000)).includes('marker')).toBe(false);
  expect(bytes.equals(await transfers.readAll(file))).toBe(true);
  await transfers.wipe();
  expect(await store.list()).toEqual([]);
});

test('a video loses the position that the compressor kept, and no copy stays', async () => {
  const bytes = fixture('geotagged-portrait.mp4');
  const [picked, compressed] = [inCache('picked.mov', bytes), inCache('compressed.mp4', bytes)];
  getVideoMetaData.mockResolvedValue({ duration: 3 });
  getThumbnailAsync.mockRejectedValue(new Error('no decoder'));
  Video.compress.mockResolvedValue(compressed.uri);

  const { source, details, release } = await prepareFile(await localFileAt(picked.uri, 'טיול.mov'), ['video'], {});
  expect(details).toEqual({ kind: 'video', type: 'video/mp4', name: 'טיול.mp4', durationSec: 3 });
  const pieces = [];
  for (let offset = 0; offset < source.size; offset += 997) pieces.push(await source.read(offset, 997));
  const sent = Buffer.concat(pieces);
  expect([Buffer.from(bytes).includes('+31.7767'), sent.includes('+31.7767'), sent.includes('loci')]).toEqual([
    true,
    false,
    false,
  ]);
  const metadataAt = Buffer.from(bytes).indexOf('udta');
  expect(sent.subarray(0, metadataAt).equals(bytes.subarray(0, metadataAt))).toBe(true);
  release();
  expect([picked.exists, compressed.exists]).toEqual([false, false]);
});

test('a document is shared under its own name, and its copy goes afterwards', async () => {
  let closeSheet;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
  await showSealed(Buffer.from('%PDF-1.4 lesson'), PDF);
  await fireEvent.press(await screen.findByRole('button', { name: `Share ${PDF.name}` }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect([decodeURI(shared.name), await shared.text()]).toEqual([PDF.name, '%PDF-1.4 lesson']);

  jest.useFakeTimers();
  await act(async () => closeSheet());
  expect(shared.exists).toBe(true);
  await act(async () => jest.advanceTimersByTime(HANDOVER_MS));
  jest.useRealTimers();
  expect(shared.exists).toBe(false);
});

test('a voice note is readable only while it plays', async () => {
  const details = { kind: 'audio', type: 'audio/mpeg', name: 'note.mp3', durationSec: 7, waveform: [50] };
  await showSealed(fixture('seven-seconds.mp3'), details);
  expect(await screen.findByText('0:07')).toBeTruthy();
  expect(readableCopies()).toHaveLength(0);

  await fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  const player = createAudioPlayer.mock.results[0].value;
  await act(async () => player.emit('playbackStatusUpdate', { isLoaded: true, duration: 7, currentTime: 0 }));
  expect(player.play).toHaveBeenCalled();
  expect(readableCopies()).toHaveLength(1);
  await fireEvent.press(screen.getByRole('button', { name: 'Speed 1x' }));
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');

  await act(async () => player.emit('playbackStatusUpdate', { isLoaded: true, didJustFinish: true }));
  expect(readableCopies()).toHaveLength(0);
});

test('a refused microphone is explained', async () => {
  await renderScreen(() => <VoiceRecorder onSend={jest.fn()} onClose={jest.fn()} />);
  expect(await screen.findByText(/microphone is blocked or missing/)).toBeTruthy();
});
