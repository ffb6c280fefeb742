import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askFirst } from '../components/ui/Confirm';
import { useAppNavigation } from '../destinations';

/** Asks before the screen is left with unsaved text. Call the result after a save, just before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return navigation.dispatch(data.action);
    const question = { title: t('common.discardTitle'), body: t('common.discardBody'), action: t('common.discard') };
    void askFirst({ ...question, danger: true }).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  return () => void (released.current = true);
}

/** The value once typing has paused. */
export function useSettled<Value>(value: Value, afterMs = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
}
