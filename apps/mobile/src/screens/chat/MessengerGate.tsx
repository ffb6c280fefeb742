import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/ui/Screen';
import { FailureCard, LockNotice } from '../../components/ui/States';
import { useAccount } from '../../hooks/account';
import { MessengerContext, useChats } from '../../hooks/chat/messenger';
import { ChatSession } from '../../hooks/chat/session';
import { useClient, useWatch } from '../../hooks/client';
import { useSignOutStep } from '../../hooks/sign-out';
import { canKeepSecrets } from '../../platform/tabs';

/** Keeps the account's messenger running for as long as it is signed in, whatever screen is shown. */
export function MessengerGate({ children }: PropsWithChildren) {
  const client = useClient();
  const { id } = useAccount();
  const [session, setSession] = useState<ChatSession | null>(null);

  useEffect(() => {
    const start = async () => (await import('../../hooks/chat/engine')).startMessenger(client, id);
    const opened = new ChatSession(id, start);
    setSession(opened);
    return () => opened.close();
  }, [client, id]);

  return (
    session && (
      <MessengerContext value={session.shared}>
        <Running session={session}>{children}</Running>
      </MessengerContext>
    )
  );
}

function Running({ session, children }: PropsWithChildren<{ session: ChatSession }>) {
  const { t } = useTranslation();
  const failure = useWatch(session.failure);
  useWipeOnSignOut(session);
  if (!failure) return children;
  return (
    <Screen>
      {canKeepSecrets ? (
        <FailureCard error={failure} retry={session.queue} />
      ) : (
        <LockNotice icon="lock-open-outline" title={t('chat.insecureTitle')} body={t('chat.insecureBody')} />
      )}
    </Screen>
  );
}

function useWipeOnSignOut({ shared }: ChatSession) {
  const { t } = useTranslation();
  const { auth } = useClient();
  const count = useChats(({ unsent }) => unsent);
  const signingOutHere = useRef(false);

  useSignOutStep({
    warning: () => (count > 0 ? t('chat.unsentWarning', { count }) : null),
    wipe() {
      signingOutHere.current = true;
      return shared.actions.leaveAndWipe();
    },
  });
  useEffect(() => shared.on('wiped', () => signingOutHere.current || void auth.signOut()), [shared, auth]);
}
