import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { alertPermission, askToAlert } from '../../platform/notifications';
import { savedValue } from '../../store/saved';

const schema = z.object({ version: z.literal(1), wanted: z.boolean(), showText: z.boolean() });
const savedChoice = savedValue('chat-alerts', schema);
const DEFAULT_CHOICE: z.infer<typeof schema> = { version: 1, wanted: true, showText: false };
const queryKey = ['chat-alerts'];

/** Read afresh for each alert, since another tab may have changed it. */
export const readAlertSettings = async () => ({
  ...((await savedChoice.load()) ?? DEFAULT_CHOICE),
  permission: await alertPermission(),
});

export const forgetAlertSettings = savedChoice.remove;

export function useAlertSettings() {
  const queries = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: readAlertSettings });

  async function change(choice: { wanted?: boolean; showText?: boolean }) {
    if (choice.wanted) await askToAlert();
    await savedChoice.save(schema.parse({ ...(await readAlertSettings()), ...choice }));
    await queries.invalidateQueries({ queryKey });
  }

  return { alerts: data, change };
}
