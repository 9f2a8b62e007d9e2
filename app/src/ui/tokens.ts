const light = {
  canvas: '#F6F6F9',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#EEEEF3',
  thumb: '#FFFFFF',
  hairline: '#E2E3EA',
  outline: '#808495',
  text: '#16171F',
  textMuted: '#4F5364',
  textFaint: '#636778',
  accent: '#4F46D6',
  accentSoft: '#EDECFD',
  accentSolid: '#4F46D6',
  accentPressed: '#4038B8',
  onAccent: '#FFFFFF',
  success: '#11733F',
  successSoft: '#E2F5EA',
  successSolid: '#2B9A5F',
  warning: '#835A00',
  warningSoft: '#FCF2D2',
  warningSolid: '#BF8000',
  danger: '#BE2537',
  dangerSoft: '#FDE9EB',
  streak: '#B2420A',
  streakSoft: '#FFEDDF',
  flame: '#E2590B',
  scrim: '#16171F66',
  clear: 'transparent',
};

const dark: Palette = {
  canvas: '#0E0F14',
  surface: '#171920',
  raised: '#20232C',
  fill: '#262933',
  thumb: '#383C4A',
  hairline: '#2C2F3A',
  outline: '#767B8E',
  text: '#F1F2F6',
  textMuted: '#B3B7C6',
  textFaint: '#979CAE',
  accent: '#A5A0FF',
  accentSoft: '#26254A',
  accentSolid: '#655CEB',
  accentPressed: '#574EDB',
  onAccent: '#FFFFFF',
  success: '#56D394',
  successSoft: '#12301F',
  successSolid: '#3FB97C',
  warning: '#EFC351',
  warningSoft: '#342A0E',
  warningSolid: '#E0B03A',
  danger: '#FF8B94',
  dangerSoft: '#3C1A20',
  streak: '#FFA260',
  streakSoft: '#3A2212',
  flame: '#FF8A33',
  scrim: '#000000A6',
  clear: 'transparent',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export const palettes = { light, dark };

/** A meaning, as a text colour and the tint on which it stays readable. */
export const tones = {
  neutral: { ink: 'textMuted', tint: 'fill' },
  accent: { ink: 'accent', tint: 'accentSoft' },
  success: { ink: 'success', tint: 'successSoft' },
  warning: { ink: 'warning', tint: 'warningSoft' },
  danger: { ink: 'danger', tint: 'dangerSoft' },
  streak: { ink: 'streak', tint: 'streakSoft' },
} as const;
export type Tone = keyof typeof tones;

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 24 | 32 | 48;

export const radius = { badge: 6, control: 10, card: 14, sheet: 20, round: 999 };
export const motion = { quick: 120, calm: 280 };

export const TOUCH_TARGET = 48;
/** The inset of a chip's or a small button's background within its touch target. */
export const SMALL_CONTROL_INSET = 6;
export const READING_WIDTH = 680;
/** A header does not scroll, so its text grows less than the content's. */
export const MAX_HEADER_TEXT_SCALE = 1.4;
export const FLOATING_SHADOW = '0 12px 40px rgba(0, 0, 0, 0.22)';

export const typeScale = {
  display: { size: 40, line: 44, weight: '700', tracking: -1 },
  title: { size: 28, line: 34, weight: '700', tracking: -0.6 },
  heading: { size: 20, line: 26, weight: '600', tracking: -0.3 },
  body: { size: 16, line: 24, weight: '400', tracking: -0.1 },
  secondary: { size: 14, line: 20, weight: '400', tracking: 0 },
  label: { size: 13, line: 18, weight: '600', tracking: 0 },
  caption: { size: 12, line: 16, weight: '500', tracking: 0 },
} as const;
export type TextPreset = keyof typeof typeScale;
