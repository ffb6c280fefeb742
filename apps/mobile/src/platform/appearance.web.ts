import { directionOf, type Direction, type Language } from '../i18n/languages';
import type { Theme } from '../themes/theme';

export function dressSystem(theme: Theme, _followsSystem: boolean, language: Language) {
  const page = document.documentElement;
  page.lang = language;
  page.dir = directionOf(language);
  page.style.colorScheme = theme.scheme;
  page.style.setProperty('--page', theme.colors.page);
  page.style.setProperty('--focus', theme.colors.text);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', theme.colors.page);
}

export const layoutProps = (dir: Direction) => ({ dir, style: { flex: 1 } });

export const writingProps = (dir: Direction) => ({ dir });

export const startEdge = (reading: Direction) => (reading === 'rtl' ? 'right' : 'left');

/** The page's style sheet draws it, for keys only. */
export const drawsFocusRing = false;

export const ringedInputProps = { dataSet: { ringed: true } };

/** react-native-web lets Space press buttons only, though switches and checkboxes are expected to take it too. */
export const spaceKeyProps = (press?: () => unknown) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget || event.repeat) return;
    event.preventDefault();
    press?.();
  },
});
