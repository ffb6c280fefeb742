/** An http(s) address from what a person typed, with or without the scheme. Anything else gives null. */
export function readLink(typed: string): string | null {
  const bare = typed.replace(/\p{Cf}/gu, '').trim();
  const match = /^(?:(https?):\/\/)?((?:[\p{L}\p{N}-]+\.)+[\p{L}][\p{L}\p{N}-]+(?::\d{1,5})?)([/?#][^\s\\]*)?$/iu.exec(
    bare,
  );
  if (!match) return null;
  const [, scheme = 'https', host = '', rest = ''] = match;
  return `${scheme}://${host}`.toLowerCase() + rest;
}
