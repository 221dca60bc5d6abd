const light = {
  page: '#E7EDF7',
  card: '#F3F7FE',
  inset: '#DCE3F0',
  hairline: 'rgba(42, 80, 136, 0.16)',
  /** Floating bars. */
  bar: '#F3F7FE',
  wash: 'rgba(61, 139, 255, 0.12)',
  scrim: 'rgba(8, 12, 20, 0.42)',
  shadow: 'rgba(22, 42, 78, 0.16)',
  text: '#12131F',
  muted: '#5A5E6F',
  accent: '#275CAA',
  /** The lighter end of the play button's gradient. */
  accentBright: '#3573D1',
  onAccent: '#FFFFFF',
  danger: '#AB3337',
  dangerWash: 'rgba(229, 72, 77, 0.10)',
  gold: '#835614',
  goldWash: 'rgba(240, 192, 101, 0.20)',
  /** Unfilled slider and switch tracks. */
  track: '#B9C4D8',
  thumb: '#FFFFFF',
  toast: '#1B2030',
  onToast: '#FFFFFF',
  toastAction: '#9CC4FF',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#191E27',
  card: '#2A2F3B',
  inset: '#232A35',
  hairline: 'rgba(201, 223, 255, 0.15)',
  bar: '#262E3D',
  wash: 'rgba(102, 163, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  text: '#F5F5F7',
  muted: '#B0B1BA',
  accent: '#7DB1FF',
  accentBright: '#A3C8FF',
  onAccent: '#0D1521',
  danger: '#FF8E93',
  dangerWash: 'rgba(255, 99, 105, 0.13)',
  gold: '#F0C065',
  goldWash: 'rgba(240, 192, 101, 0.12)',
  track: '#4A5365',
  thumb: '#FFFFFF',
  toast: '#3A4254',
  onToast: '#FFFFFF',
  toastAction: '#A9CCFF',
};

export const COLORS = { light, dark };

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'gold' | 'onToast' | 'toastAction';
