import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StagedList } from '../../components/media/StagedList';
import { PersonAvatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Inline, Stack } from '../../components/ui/Layout';
import type { SlotProps } from '../../contributions';
import { useUploads } from '../../hooks/media/use-uploads';
import { PickRoutes } from './PickRoutes';

export function AvatarPicker({ name, avatarKey, onChange }: SlotProps['avatarPicker']) {
  const { t } = useTranslation();
  const uploads = useUploads({ max: 1, kinds: ['image'] });
  const [uploaded] = uploads.keys;
  const choose = useEffectEvent(onChange);
  useEffect(() => {
    if (uploaded) choose(uploaded);
  }, [uploaded]);

  return (
    <Stack align="center">
      <PersonAvatar person={{ displayName: name, avatarKey }} size={96} />
      {uploads.busy && <StagedList files={uploads.files} remove={uploads.remove} />}
      <Inline wrap justify="center">
        <PickRoutes kinds={uploads.kinds} onPick={uploads.pick} />
        {avatarKey ? (
          <Button compact kind="quiet" label={t('media.removePicture')} onPress={() => onChange(null)} />
        ) : null}
      </Inline>
    </Stack>
  );
}
