import type { PersonProfile } from '@kosher/types/people';
import type { Person } from '@kosher/types/users';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { usePhone } from '../../hooks/calls/phone';

export function CallButtons({ person }: { person: Person }) {
  const { t } = useTranslation();
  const phone = usePhone();
  return (
    <>
      <IconButton icon="call-outline" label={t('calls.voiceCall')} onPress={() => phone.place(person, false)} />
      <IconButton icon="videocam-outline" label={t('calls.videoCall')} onPress={() => phone.place(person, true)} />
    </>
  );
}

export const ProfileCallButtons = ({ person }: { person: PersonProfile }) => person.acceptsContact && <CallButtons person={person} />;
