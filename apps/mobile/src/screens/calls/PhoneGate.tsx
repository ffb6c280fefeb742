import { Phone } from '@kosher/sdk/calls/phone';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useAccount } from '../../hooks/account';
import { PhoneContext } from '../../hooks/calls/phone';
import { useChatActions, useChatChange } from '../../hooks/chat/messenger';
import { useClient } from '../../hooks/client';
import { openCamera, openMicrophone } from '../../platform/capture';
import { createPeer, releaseTrack } from '../../platform/webrtc';

const devices = { createPeer, openCamera, openMicrophone, releaseTrack };

export function PhoneGate({ children }: PropsWithChildren) {
  const client = useClient();
  const chats = useChatActions();
  const userId = useAccount().id;
  const phone = useMemo(
    () =>
      new Phone({
        client,
        userId,
        devices,
        sendSignal: (peerId, signal) => chats.signal(peerId, signal),
        writeCallLine: (peerId, call) => chats.send(peerId, { kind: 'call', call }, { id: call.callId }),
      }),
    [client, chats, userId],
  );
  useEffect(() => phone.start(), [phone]);
  useChatChange((change) => {
    if (change.type === 'signal') phone.receiveSignal(change.peerId, change.data);
  });
  return <PhoneContext value={phone}>{children}</PhoneContext>;
}
