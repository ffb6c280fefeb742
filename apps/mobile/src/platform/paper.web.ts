/** Prints from a frame of its own, so that the page holds these lines and nothing of the app. */
export function printLines(lines: string[]): Promise<void> {
  const frame = document.body.appendChild(document.createElement('iframe'));
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.tabIndex = -1;
  const page = frame.contentWindow as Window;
  page.document.body.style.cssText = 'font: 18pt sans-serif; text-align: center';
  page.document.body.append(
    ...lines.map((textContent) => Object.assign(document.createElement('p'), { textContent, dir: 'auto' })),
  );
  page.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  page.print();
  return Promise.resolve();
}

export function saveLines(title: string, lines: string[]): Promise<void> {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(lines.join('\r\n\r\n'))}`;
  Object.assign(document.createElement('a'), { href, download: `${title}.txt` }).click();
  return Promise.resolve();
}
