export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 8, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const typeSizes = { tiny: 12, small: 13, body: 15, lead: 17, title: 20, heading: 24, display: 32 } as const;
export const fonts = { regular: 'Heebo_400Regular', medium: 'Heebo_500Medium', bold: 'Heebo_700Bold' } as const;

export const TOUCH_TARGET = 44;
/** Content sits in a centred column of at most this width. */
export const COLUMN_WIDTH = 720;
/** From this window width, a screen may show two panes. */
export const WIDE_WINDOW = 900;
