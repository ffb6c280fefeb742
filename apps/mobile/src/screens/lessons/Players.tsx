import { VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SoundStrip } from '../../components/media/SoundStrip';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Inline } from '../../components/ui/Layout';
import { FailureCard, FailureNote, Note, Spinner } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useLessonFile, type LessonFile, type LessonWithFile } from '../../hooks/lessons/lesson-file';
import { usePlace, type Place } from '../../hooks/lessons/place';
import type { Showable } from '../../hooks/media/openable';
import { useSound } from '../../hooks/media/sound-player';
import { useVideo } from '../../hooks/media/use-video';
import { PdfPage } from '../../platform/pdf-page';
import { radius } from '../../themes/scales';

interface PlayerProps {
  file: LessonFile;
  place: Place;
}

function AudioLesson({ file, place: { start, remember } }: PlayerProps) {
  const sound = useSound(file);
  const { seek } = sound;
  const second = Math.floor(sound.seconds);
  const [resumed, setResumed] = useState(false);
  useEffect(() => {
    seek(start);
    setResumed(true);
  }, [seek, start]);
  useEffect(() => void (resumed && remember(second)), [resumed, remember, second]);
  return (
    <Card>
      <SoundStrip sound={sound} ground="page" />
    </Card>
  );
}

function VideoLesson({ file, uri, place: { start, remember } }: PlayerProps & { uri: string }) {
  const { player, error } = useVideo(file, uri, 'library');
  useEffect(() => {
    let second: number | undefined;
    const resume = () => void (second ??= player.currentTime = start);
    if (player.status === 'readyToPlay') resume();
    const listeners = [
      player.addListener('statusChange', ({ status }) => status === 'readyToPlay' && resume()),
      player.addListener('timeUpdate', ({ currentTime }) => {
        const now = currentTime > player.duration - 1 ? 0 : Math.floor(currentTime);
        if (second !== undefined && second !== now) remember((second = now));
      }),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [player, start, remember]);
  return error ? (
    <FailureNote error={error} />
  ) : (
    <VideoView player={player} nativeControls playsInline style={styles.video} />
  );
}

function PdfLesson({ uri, place }: PlayerProps & { uri: string }) {
  const { t } = useTranslation();
  const [page, setPage] = useState(Math.max(1, place.start));
  const [pages, setPages] = useState(0);
  const [failed, setFailed] = useState(false);
  const label = t('lessons.page', { page, pages });
  function turn(to: number) {
    setPage(to);
    place.remember(to);
  }
  if (failed) return <Note tone="danger" text={t('lessons.unplayable')} />;
  return (
    <>
      <PdfPage uri={uri} page={page} label={label} onLoad={setPages} onTurn={turn} onError={() => setFailed(true)} />
      <Inline justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('lessons.previousPage')}
          disabled={page <= 1}
          onPress={() => turn(page - 1)}
        />
        {pages > 0 ? <Text>{label}</Text> : <Spinner />}
        <IconButton
          icon="chevron-forward"
          label={t('lessons.nextPage')}
          disabled={page >= pages}
          onPress={() => turn(page + 1)}
        />
      </Inline>
    </>
  );
}

function Opened({ file, children }: { file: LessonFile; children: (uri: string) => ReactNode }) {
  const [state, setState] = useState<{ uri?: string; error?: unknown; tries: number }>({ tries: 0 });
  const show = useEffectEvent(file.show);
  useEffect(() => {
    const showing: Promise<Showable> = show();
    showing.then(
      ({ uri }) => setState((now) => ({ ...now, uri })),
      (error: unknown) => setState((now) => ({ ...now, error })),
    );
    return () => void showing.then((shown) => shown.release()).catch(() => undefined);
  }, [state.tries]);
  if (state.error) return <FailureCard error={state.error} retry={() => setState({ tries: state.tries + 1 })} />;
  return state.uri ? children(state.uri) : <Spinner />;
}

export function LessonPlayer({ lesson }: { lesson: LessonWithFile }) {
  const file = useLessonFile(lesson);
  const { start, remember } = usePlace(lesson.id);
  if (start === undefined) return null;
  const props = { file, place: { start, remember } };
  if (lesson.mediaType === 'audio') return <AudioLesson {...props} />;
  const Viewer = lesson.mediaType === 'video' ? VideoLesson : PdfLesson;
  return <Opened file={file}>{(uri) => <Viewer {...props} uri={uri} />}</Opened>;
}

const styles = StyleSheet.create({ video: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.md } });
