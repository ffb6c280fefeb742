import { writeExport, type ExportOptions } from '@kosher/sdk/export/write-export';
import { privacyRoutes } from '@kosher/types/privacy';
import { useState } from 'react';
import { currentLanguage } from '../../i18n';
import { fileStoreFor } from '../../platform/files';
import { writeLargeFile } from '../../platform/large-file';
import { saveFile } from '../../platform/media/local-files';
import { useAccount } from '../account';
import { useTask } from '../api';
import { useChatActions, useChats } from '../chat/messenger';
import { useClient } from '../client';
import { useTransfers } from '../media/transfers';

const ZIP = 'application/zip';

type Stage = Parameters<NonNullable<ExportOptions['onProgress']>>[0];

export function useExport() {
  const client = useClient();
  const { id: userId } = useAccount();
  const actions = useChatActions();
  const chats = useChats((state) => state.chats);
  const transfers = useTransfers();
  const [stage, setStage] = useState<Stage>('records');
  const [fraction, setFraction] = useState(0);

  async function build({ password, withFiles }: { password: string; withFiles: boolean }) {
    await client.api.call(privacyRoutes.confirmPassword, { password });
    const options: ExportOptions = {
      ...{ client, userId, chats, transfers, withFiles },
      language: currentLanguage(),
      everything: (cursor) => actions.everything(cursor),
      fileStore: fileStoreFor(userId),
      onProgress: (now, done) => (setStage(now), setFraction(done)),
    };
    let missingFiles = 0;
    const name = `kosher-social-${new Date(client.clock.now()).toISOString().slice(0, 10)}.zip`;
    const file = await writeLargeFile(
      name,
      ZIP,
      async (sink) => void ({ missingFiles } = await writeExport(sink, options)),
    );
    await saveFile(file, ZIP);
    return { missingFiles };
  }

  return { ...useTask(build, { onError: () => undefined }), stage, fraction };
}
