import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

/** The chat screens, in English, as a person uses them. */
export function chatOn(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const composer = page.getByRole('textbox', { name: 'Write a message' });
  const log = page.getByRole('log');
  const bubbles = log.getByTestId('message');
  const bubble = (text: string | RegExp) => bubbles.filter({ hasText: text });

  return {
    page,
    button,
    composer,
    log,
    bubbles,
    bubble,
    tab: page.getByRole('tab', { name: /^Chats/ }),
    mark: (text: string, name: string | RegExp) => bubble(text).getByRole('img', { name, exact: true }),

    async open(userId: string) {
      await page.goto(`/chat/${userId}`);
      await expect(log).toBeVisible();
    },
    async say(text: string) {
      await composer.fill(text);
      await button('Send').click();
    },
    async attach(...files: Upload[]) {
      await button('Attach').click();
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(/^File/).click()]);
      await chooser.setFiles(files as string[]);
    },
    async choose(message: Locator, option: string) {
      await message.getByRole('button', { name: 'Message options' }).click();
      await page.getByRole('dialog').getByRole('button', { name: option, exact: true }).click();
    },
    async confirm(question: RegExp, answer: string) {
      await page.getByRole('dialog', { name: question }).getByRole('button', { name: answer, exact: true }).click();
    },
    /** The file that the browser really saves. */
    async save(attachment: Locator) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        attachment.getByRole('button', { name: /^Save / }).click(),
      ]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}

export const asText = (text: string) => ({ kind: 'text' as const, text });
