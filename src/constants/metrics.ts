export const TOUCH_SIZE = 44;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 22 } as const;

export const RADIUS = { small: 8, thumb: 12, input: 14, row: 16, card: 20, sheet: 26, pill: 999 } as const;

export const TYPE = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800' },
  page: { fontSize: 26, lineHeight: 32, fontWeight: '800' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  button: { fontSize: 14.5, lineHeight: 19, fontWeight: '700' },
  body: { fontSize: 14.5, lineHeight: 20, fontWeight: '500' },
  detail: { fontSize: 12.5, lineHeight: 17, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export const ICON_SIZE = { small: 16, normal: 22, large: 30, huge: 40 } as const;

/** How wide things may grow on a tablet or in landscape. */
export const MAX_WIDTH = { page: 800, bar: 680, sheet: 620, dialog: 380 } as const;

export const ROW_HEIGHT = 68;

/** The floating bars: tab bar and mini player. */
export const DOCK = { tabBarHeight: 60, miniPlayerHeight: 58, gap: 8 } as const;

/** Large system text is honoured up to here; past it, fixed bars and keys could not hold their labels. */
export const MAX_FONT_SCALE = 1.5;

export const SHEET_SPRING = { damping: 26, stiffness: 260, mass: 0.9, overshootClamping: true } as const;
