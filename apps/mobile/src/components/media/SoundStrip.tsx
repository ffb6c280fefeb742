import { WAVEFORM_BARS } from '@kosher/types/attachments';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SoundControls } from '../../hooks/media/sound-player';
import { runningTime } from '../../i18n/format';
import { radius, TOUCH_TARGET } from '../../themes/scales';
import { useTheme } from '../../themes/theme';
import { IconButton } from '../ui/Button';
import { Inline } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text, UserText } from '../ui/Text';
import { FileFailure } from './FileCard';
import { INKS, StepButton, type FileStep, type Ground } from './TransferDisc';
import { Waveform } from './Waveform';

const SKIP_SECONDS = 5;

interface SoundStripProps extends PropsWithChildren {
  sound: SoundControls;
  ground: Ground;
  /** For a sound that is not a voice note. */
  name?: string;
  waveform?: number[];
  /** Takes the play button's place while the file is moving. */
  step?: FileStep;
}

export function SoundStrip({ sound, ground, name, waveform, step, children }: SoundStripProps) {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const width = useRef(1);
  const { playing, seconds, duration, rate, seek } = sound;
  const { text, faint, action } = INKS[ground];
  const begun = playing || seconds > 0;
  const rateText = `${rate}x`;
  const playStep: FileStep = {
    icon: playing ? 'pause' : 'play',
    label: t(playing ? 'media.pause' : 'media.play'),
    onPress: sound.toggle,
  };

  return (
    <View>
      {name ? (
        <UserText inline weight="medium" color={text} numberOfLines={2}>
          {name}
        </UserText>
      ) : null}
      <Inline>
        <StepButton step={step ?? playStep} ground={ground} />
        <View
          accessible
          role="slider"
          aria-label={t('media.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(duration)}
          aria-valuenow={Math.round(seconds)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            seek(seconds + (nativeEvent.actionName === 'increment' ? 1 : -1) * SKIP_SECONDS)
          }
          onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => seek((nativeEvent.locationX / width.current) * duration)}
          style={styles.fill}
        >
          <Waveform levels={waveform} lit={Math.ceil((seconds / (duration || 1)) * WAVEFORM_BARS)} color={action} />
        </View>
        {children}
      </Inline>
      <Inline wrap justify="space-between" style={styles.tight}>
        <Text center size="small" color={faint} style={styles.time}>
          {runningTime(begun ? Math.floor(seconds) : duration)}
        </Text>
        {begun && (
          <Inline style={[styles.tight, direction === 'rtl' && styles.fromLeft]}>
            <IconButton
              kind="quiet"
              color={action}
              icon="play-back"
              label={t('media.skipBack')}
              onPress={() => seek(seconds - SKIP_SECONDS)}
            />
            <Tap aria-label={t('media.speed', { rate: rateText })} onPress={sound.nextRate} style={styles.rate}>
              <Text center weight="bold" color={action} maxScale={1.25}>
                {rateText}
              </Text>
            </Tap>
            <IconButton
              kind="quiet"
              color={action}
              icon="play-forward"
              label={t('media.skipOn')}
              onPress={() => seek(seconds + SKIP_SECONDS)}
            />
          </Inline>
        )}
      </Inline>
      {!step && <FileFailure error={sound.error} ground={ground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tight: { gap: 0 },
  fromLeft: { flexDirection: 'row-reverse' },
  time: { minWidth: TOUCH_TARGET },
  rate: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.pill },
});
