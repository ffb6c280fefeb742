import { WAVEFORM_BARS } from '@kosher/types/attachments';
import { CodedError } from '@kosher/types/errors';
import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { localFileAt } from '../../platform/media/local-files';
import { toPortableSound } from '../../platform/media/recordings';
import { VOICE_BITS_PER_SECOND, type LocalFile } from '../../platform/media/types';
import { routeSound } from '../../platform/speaker';
import { silenceSounds } from './sound-player';
import { soundSeconds } from './sound-seconds';

const OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: VOICE_BITS_PER_SECOND,
  isMeteringEnabled: true,
};
const TICK_MS = 100;
const LONGEST_MS = 30 * 60_000;
const QUIETEST_DB = -60;

export interface Take {
  file: LocalFile;
  durationSec: number;
  waveform: number[];
}

export type RecordingState =
  | { status: 'starting' | 'finishing' }
  | { status: 'recording'; seconds: number; levels: number[] }
  | { status: 'recorded'; take: Take }
  /** With `kept`, the sound is still here and `stop` can be tried again. */
  | { status: 'failed'; error: unknown; kept: boolean };

interface Session {
  levels: number[];
  millis: number;
  live: boolean;
  left: boolean;
  /** A phone names its file at the start, and a browser at the end. */
  uri?: string | null;
  file?: LocalFile;
}

const levelOf = (decibels = QUIETEST_DB) => Math.round(100 * Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DB)));

/** The loudest moment of each bar's share of the time. */
const waveformOf = (levels: number[]) =>
  Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / WAVEFORM_BARS);
    return Math.max(0, ...levels.slice(from, Math.max(from + 1, ((bar + 1) * levels.length) / WAVEFORM_BARS)));
  });

/** Records from the moment that it mounts. Unmounting closes the microphone and deletes the sound. */
export function useRecording(name: string) {
  const recorder = useAudioRecorder(OPTIONS);
  const [state, setState] = useState<RecordingState>({ status: 'starting' });
  const session = useRef<Session>({
    levels: [],
    millis: 0,
    live: false,
    left: false,
  }).current;

  async function closeMicrophone() {
    if (!session.live) return;
    session.live = false;
    try {
      await recorder.stop();
      session.uri = recorder.uri;
    } finally {
      await routeSound(null);
      if (session.uri) session.file = await localFileAt(session.uri, name);
    }
  }

  async function stop(): Promise<Take | undefined> {
    setState({ status: 'finishing' });
    try {
      await closeMicrophone();
      if (!session.file?.size) throw new CodedError('MEDIA_EMPTY');
      const file = (session.file = await toPortableSound(session.file));
      const durationSec = (await soundSeconds(file.uri)) ?? session.millis / 1000;
      if (session.left) return void file.release();
      const take = { file, durationSec, waveform: waveformOf(session.levels) };
      setState({ status: 'recorded', take });
      return take;
    } catch (error) {
      setState({ status: 'failed', error, kept: Boolean(session.file?.size) });
    }
  }

  const start = useEffectEvent(async () => {
    silenceSounds();
    if (!(await requestRecordingPermissionsAsync()).granted) throw new CodedError('MICROPHONE_REFUSED');
    if (session.left) return;
    await routeSound('speaker');
    await recorder.prepareToRecordAsync();
    recorder.record();
    session.live = true;
    session.uri = recorder.uri;
    if (session.left) await closeMicrophone();
  });

  const tick = useEffectEvent(() => {
    if (!session.live) return;
    const { durationMillis, metering } = recorder.getStatus();
    session.millis = durationMillis;
    session.levels.push(levelOf(metering));
    if (durationMillis >= LONGEST_MS) return void stop();
    setState({ status: 'recording', seconds: durationMillis / 1000, levels: session.levels.slice(-WAVEFORM_BARS) });
  });

  const leave = useEffectEvent(() => {
    session.left = true;
    // On a phone the recorder has been released by now, which stops it too.
    void Promise.allSettled([closeMicrophone()]).then(() => session.file?.release());
  });

  useEffect(() => {
    start().catch(() => setState({ status: 'failed', error: new CodedError('MICROPHONE_REFUSED'), kept: false }));
    const timer = setInterval(() => tick(), TICK_MS);
    return () => {
      clearInterval(timer);
      leave();
    };
  }, []);

  return { state, stop };
}
