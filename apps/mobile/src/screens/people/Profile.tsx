import { peopleRoutes, type PersonProfile } from '@kosher/types/people';
import { useTranslation } from 'react-i18next';
import { Slot } from '../../components/Slot';
import { PersonAvatar } from '../../components/ui/Avatar';
import { Tag } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, Section } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Inline, Stack } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Loaded, LockNotice } from '../../components/ui/States';
import { UserText } from '../../components/ui/Text';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { useReply } from '../../hooks/api';
import { ProfileOptions } from './ProfileOptions';
import { RelationButtons } from './RelationButtons';

const Detail = ({ icon, text }: { icon: IconName; text: string | null }) =>
  text ? (
    <Inline gap="md">
      <Icon name={icon} size={20} color="accent" />
      <Stack grow>
        <UserText inline selectable>
          {text}
        </UserText>
      </Stack>
    </Inline>
  ) : null;

function ProfileBody({ person }: { person: PersonProfile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, relation } = person;
  return (
    <>
      <Card>
        <Stack align="center" gap="xs">
          <PersonAvatar person={person} size={88} />
          <UserText center size="heading" weight="bold" maxScale={1.5}>
            {person.displayName}
          </UserText>
          <UserText center selectable color="muted">{`@${person.username}`}</UserText>
          <Inline>
            {relation === 'friend' && <Tag icon="people" label={t('accounts.isFriend')} />}
            {relation === 'asksMe' && <Tag label={t('accounts.asksYou')} />}
          </Inline>
        </Stack>
        <Inline wrap justify="center">
          {relation === 'self' && (
            <Button
              compact
              kind="secondary"
              icon="create-outline"
              label={t('accounts.editProfile')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          )}
          <RelationButtons person={person} relation={relation} />
          <Slot of="profileActions" props={{ person }} />
        </Inline>
      </Card>
      {business && (
        <Section padded title={t('accounts.businessDetails')}>
          <Detail icon="storefront-outline" text={business.businessName} />
          <Detail icon="pricetag-outline" text={business.category} />
          <Detail icon="call-outline" text={business.phone} />
          <Detail icon="globe-outline" text={business.website} />
        </Section>
      )}
      {person.locked ? (
        <LockNotice icon="lock-closed-outline" title={t('accounts.locked')} body={t('accounts.lockedHint')} />
      ) : (
        <Slot of="profileSections" props={{ person }} />
      )}
    </>
  );
}

export function Profile({ route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const profile = useReply(peopleRoutes.profile, { id: route.params.userId });
  const options = profile.data && profile.data.relation !== 'self' && <ProfileOptions person={profile.data} />;
  return (
    <Screen title={t('accounts.profile')} actions={options}>
      <Loaded query={profile}>{(person) => <ProfileBody person={person} />}</Loaded>
    </Screen>
  );
}
