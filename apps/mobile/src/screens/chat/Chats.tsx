import { use, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoPanes } from '../../components/chat/TwoPanes';
import { IconButton } from '../../components/ui/Button';
import { useWideWindow } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { LockNotice } from '../../components/ui/States';
import { ContributionsContext } from '../../contributions';
import { useAppNavigation, type ScreenProps } from '../../destinations';
import { ChatList } from './ChatList';
import type { ChatPlace } from './ChatRows';
import { ConversationPane } from './ConversationPane';

export function Chats() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wide = useWideWindow();
  const [place, setPlace] = useState<ChatPlace | null>(null);
  const newChat = (
    <IconButton icon="create-outline" label={t('chat.newChat')} onPress={() => navigation.navigate('NewChat')} />
  );
  const list = (
    <Screen scroll={false} title={t('common.tabChats')} actions={newChat}>
      <ChatList
        selectedId={wide ? place?.userId : undefined}
        onOpen={wide ? setPlace : (chosen) => navigation.navigate('Conversation', chosen)}
      />
    </Screen>
  );
  const main = place ? (
    <ConversationPane key={place.userId} place={place} onDeleted={() => setPlace(null)} />
  ) : (
    <LockNotice icon="chatbubbles-outline" title={t('chat.chooseTitle')} body={t('chat.emptyBody')} />
  );
  return <TwoPanes list={list} main={wide && <WithoutNotices>{main}</WithoutNotices>} />;
}

/** The list beside it already shows the strips that go under a header. */
function WithoutNotices({ children }: PropsWithChildren) {
  const areas = use(ContributionsContext);
  const quiet = useMemo(
    () => areas.map((area) => ({ ...area, slots: { ...area.slots, underHeader: undefined } })),
    [areas],
  );
  return <ContributionsContext value={quiet}>{children}</ContributionsContext>;
}

export function Conversation({ route: { params }, navigation }: ScreenProps<'Conversation'>) {
  const wide = useWideWindow();
  return (
    <TwoPanes
      list={wide && <ChatList selectedId={params.userId} onOpen={(place) => navigation.setParams(place)} />}
      main={<ConversationPane key={params.userId} place={params} onDeleted={() => navigation.goBack()} />}
    />
  );
}
