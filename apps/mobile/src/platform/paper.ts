import { printAsync } from 'expo-print';
import { Share } from 'react-native';

const escaped = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

export async function printLines(lines: string[]): Promise<void> {
  const body = lines.map((line) => `<p dir="auto">${escaped(line)}</p>`).join('');
  const html = `<meta charset="utf-8"><body style="font: 18pt sans-serif; text-align: center">${body}</body>`;
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS rejects when its print sheet is merely closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** The system's sheet offers Files, Notes and password managers. */
export async function saveLines(title: string, lines: string[]): Promise<void> {
  await Share.share({ title, message: lines.join('\n\n') });
}
