export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 22, xxl: 32 } as const;

export const CORNER = {
  cell: 10,
  field: 12,
  card: 14,
  button: 16,
  dialog: 18,
  sheet: 24,
  round: 999,
} as const;

/** The least that a thumb can hit. Real size, since browsers ignore hit slop. */
export const TARGET_PT = 44;
export const CONTROL_HEIGHT_PT = 48;
/** A column of prose or settings stops growing here. */
export const READING_WIDTH_PT = 720;

export const SHADOW = {
  field: '0 4px 14px rgba(0,0,0,0.06)',
  toast: '0 8px 18px rgba(0,0,0,0.25)',
  dialog: '0 10px 24px rgba(0,0,0,0.28)',
} as const;
