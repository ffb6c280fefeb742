import { Observable } from '@kosher/sdk/observable';
import { CodedError, hasCode } from '@kosher/types/errors';
import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useMemo } from 'react';
import { routeSound } from '../../platform/speaker';
import { useWatch } from '../client';
import type { Openable, Showable } from './openable';

const RATES = [1, 1.5, 2];
const END_MARGIN_SEC = 0.05;

interface SoundState {
  playing: boolean;
  seconds: number;
  duration: number;
  rate: number;
  error?: unknown;
}

let sounding: Sound | undefined;

/** Holds a player and a readable copy only while it is the one sound in use, so a chat can list hundreds. */
class Sound {
  readonly state: Observable<SoundState>;
  private open?: { player: AudioPlayer; shown: Showable; loaded: boolean };
  private turn = 0;

  constructor(private readonly file: Pick<Openable, 'show' | 'durationSec'>) {
    this.state = new Observable<SoundState>({ playing: false, seconds: 0, duration: file.durationSec, rate: 1 });
  }

  readonly toggle = () => {
    if (!this.state.get().playing) return void this.play();
    if (!this.open?.loaded) return this.close();
    this.open.player.pause();
    this.change({ playing: false });
  };

  readonly seek = (to: number) => {
    const seconds = Math.max(0, Math.min(to, this.state.get().duration));
    this.change({ seconds });
    if (this.open?.loaded) void this.open.player.seekTo(seconds);
  };

  readonly nextRate = () => {
    const rate = RATES[RATES.indexOf(this.state.get().rate) + 1] ?? 1;
    this.change({ rate });
    this.open?.player.setPlaybackRate(rate, 'high');
  };

  readonly close = () => {
    const { open } = this;
    this.open = undefined;
    this.turn++;
    open?.player.pause();
    open?.player.remove();
    open?.player.release();
    open?.shown.release();
    this.change({ playing: false });
  };

  private change(patch: Partial<SoundState>) {
    this.state.set({ ...this.state.get(), ...patch });
  }

  private async play() {
    takeOver(this);
    this.change({ playing: true, error: undefined });
    if (this.open) return this.open.player.play();
    const turn = ++this.turn;
    try {
      await routeSound(null);
      const shown = await this.file.show();
      if (turn !== this.turn) return shown.release();
      const player = createAudioPlayer({ uri: shown.uri }, { updateInterval: 100 });
      this.open = { player, shown, loaded: false };
      player.addListener('playbackStatusUpdate', (status) => this.open?.player === player && this.hear(status));
    } catch (error) {
      if (turn === this.turn) this.change({ playing: false, error: hasCode(error, 'CANCELLED') ? undefined : error });
    }
  }

  private hear({ error, isLoaded, currentTime, duration, didJustFinish }: AudioStatus) {
    const { open } = this;
    const { seconds, rate } = this.state.get();
    if (!open) return;
    if (error) {
      this.close();
      // A sound that had loaded has probably outlived its link. One that never did cannot be played here.
      if (open.loaded && seconds > 0 && open.shown.uri.startsWith('http')) void this.play();
      else this.change({ error: new CodedError('MEDIA_UNPLAYABLE') });
    } else if (!open.loaded) {
      if (!isLoaded) return;
      open.loaded = true;
      if (duration > 0) this.change({ duration });
      open.player.setPlaybackRate(rate, 'high');
      void open.player.seekTo(seconds).then(() => this.open === open && open.player.play());
    } else if (didJustFinish || (duration > 0 && currentTime >= duration - END_MARGIN_SEC)) {
      this.close();
      this.change({ seconds: 0 });
    } else {
      this.change({ seconds: currentTime });
    }
  }
}

function takeOver(next?: Sound) {
  if (sounding !== next) sounding?.close();
  sounding = next;
}

/** Before a recording or a video starts. */
export const silenceSounds = () => takeOver();

export function useSound(file: Pick<Openable, 'id' | 'show' | 'durationSec'>) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a file's content never changes under its id
  const sound = useMemo(() => new Sound(file), [file.id]);
  useEffect(() => sound.close, [sound]);
  return { ...useWatch(sound.state), toggle: sound.toggle, seek: sound.seek, nextRate: sound.nextRate };
}

export type SoundControls = ReturnType<typeof useSound>;
