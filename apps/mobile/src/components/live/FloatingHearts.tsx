import { memo, useCallback, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../themes/palettes';
import { space } from '../../themes/scales';
import { Icon } from '../ui/Icon';
import { useLessMotion } from '../ui/reduced-motion';

/** What a weak phone can animate. Others' hearts stop short of it, so that your own tap always shows. */
const MOST_IN_THE_AIR = 24;
const MOST_OF_OTHERS = 16;
const MOST_AT_ONCE = 6;
const OTHERS_COLOURS: ColorName[] = ['accent', 'warning', 'danger', 'success'];
const RISE = 380;

interface Flight {
  key: number;
  color: ColorName;
  size: number;
  sway: number;
  delay: number;
}

export interface HeartLauncher {
  own(): void;
  others(count: number): void;
}

const FlyingHeart = memo(function FlyingHeart({ flight, onLanded }: { flight: Flight; onLanded: (key: number) => void }) {
  const { key, color, size, sway, delay } = flight;
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    const rise = Animated.timing(progress, { toValue: 1, duration: 2_000, delay, easing, useNativeDriver: true });
    rise.start(({ finished }) => finished && onLanded(key));
    return () => rise.stop();
  }, [progress, delay, key, onLanded]);

  const along = (inputRange: number[], outputRange: number[]) => progress.interpolate({ inputRange, outputRange });
  const transform = [
    { translateY: along([0, 1], [0, -RISE]) },
    { translateX: along([0, 0.25, 0.5, 0.75, 1], [0, sway * 0.7, sway * 0.2, -sway * 0.6, -sway]) },
    { scale: along([0, 0.12, 0.25, 1], [0.3, 1.2, 1, 0.85]) },
  ];
  return (
    <Animated.View testID="floating-heart" style={[styles.heart, { opacity: along([0, 0.03, 0.7, 1], [0, 1, 0.9, 0]), transform }]}>
      <Icon name="heart" size={size} color={color} />
    </Animated.View>
  );
});

/** Hearts that rise from the bottom end corner of the parent. They take no touches. */
export function FloatingHearts({ ref }: { ref: Ref<HeartLauncher> }) {
  const still = useLessMotion();
  const [flights, setFlights] = useState<Flight[]>([]);
  const launched = useRef(0);
  const land = useCallback((key: number) => setFlights((held) => held.filter((flight) => flight.key !== key)), []);

  useImperativeHandle(ref, () => {
    function launch(count: number, own: boolean) {
      if (still) return;
      const fresh = Array.from({ length: Math.min(count, MOST_AT_ONCE) }, (_, at): Flight => {
        const key = launched.current++;
        const color = own ? 'danger' : (OTHERS_COLOURS[key % OTHERS_COLOURS.length] ?? 'accent');
        // Others' hearts come in batches, and spreading them out restores the rhythm of taps.
        return { key, color, size: own ? 34 : 22 + Math.random() * 8, sway: Math.random() * 56 - 28, delay: at * 160 };
      });
      setFlights((held) => {
        if (own) return [...held, ...fresh].slice(-MOST_IN_THE_AIR);
        return held.length < MOST_OF_OTHERS ? [...held, ...fresh].slice(0, MOST_OF_OTHERS) : held;
      });
    }
    return { own: () => launch(1, true), others: (count) => launch(count, false) };
  }, [still]);

  return (
    <View aria-hidden style={styles.sky}>
      {flights.map((flight) => (
        <FlyingHeart key={flight.key} flight={flight} onLanded={land} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  heart: { position: 'absolute', bottom: 52, end: space.xl },
});
