import { PICTURE_RULES, type PictureRule } from '@kosher/types/chat-content';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../../components/ui/Card';
import { RadioRow, SwitchRow } from '../../components/ui/Row';
import { useTask } from '../../hooks/api';
import { useChatActions, useChats } from '../../hooks/chat/messenger';
import { PinSheet } from './PinSheet';

/** How pictures and video arrive. Profile setup asks it too. */
export function PictureRules() {
  const { t } = useTranslation();
  const { setPictures } = useChatActions();
  const { pictures, picturesLocked } = useChats((state) => state.settings);
  const [withPin, setWithPin] = useState<{ isNew: boolean; onSubmit: (pin: string) => Promise<void> } | null>(null);
  const save = useTask((rule: PictureRule) => setPictures({ rule }));

  function choose(rule: PictureRule) {
    if (rule === pictures) return;
    if (picturesLocked) setWithPin({ isNew: false, onSubmit: (pin) => setPictures({ rule, pin }) });
    else save.mutate(rule);
  }

  const setLocked = (lock: boolean) =>
    setWithPin({
      isNew: lock,
      onSubmit: (pin) => setPictures({ rule: pictures, ...(lock ? { newPin: pin } : { pin, newPin: null }) }),
    });

  return (
    <Section title={t('chat.pictures')}>
      <View role="radiogroup" aria-label={t('chat.pictures')}>
        {PICTURE_RULES.map((rule) => (
          <RadioRow
            key={rule}
            label={t(`chat.rule_${rule}`)}
            detail={t(`chat.ruleDetail_${rule}`)}
            selected={rule === pictures}
            onPress={() => choose(rule)}
          />
        ))}
      </View>
      <SwitchRow
        icon="keypad-outline"
        label={t('chat.lock')}
        detail={t('chat.lockDetail')}
        value={picturesLocked}
        onChange={setLocked}
      />
      {withPin && <PinSheet {...withPin} onClose={() => setWithPin(null)} />}
    </Section>
  );
}
