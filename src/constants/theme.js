import palette from './palette.json';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};
export const RADII = {badge: 6, control: 12, card: 16, sheet: 24, pill: 999};
export const GUTTER = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 52;
export const ANIMATION_DURATION_MS = 220;

export const TYPE_SCALE = {
  display: {fontSize: 32, lineHeight: 44, weight: 'semiBold'},
  statistic: {fontSize: 25, lineHeight: 34, weight: 'semiBold'},
  title: {fontSize: 19, lineHeight: 28, weight: 'semiBold'},
  heading: {fontSize: 15, lineHeight: 22, weight: 'semiBold'},
  body: {fontSize: 14, lineHeight: 20, weight: 'regular'},
  caption: {fontSize: 13, lineHeight: 18, weight: 'regular'},
  label: {fontSize: 12, lineHeight: 18, weight: 'medium'},
};

// Each name is both a file in assets/fonts and the font's PostScript name.
export const FONT_FAMILIES = {
  en: {
    regular: 'Nunito-Regular',
    bold: 'Nunito-Bold',
    input: 'Poppins-Regular',
    medium: 'Poppins-Medium',
    semiBold: 'Poppins-SemiBold',
  },
  ar: {
    regular: 'IBMPlexSansArabic-Regular',
    bold: 'IBMPlexSansArabic-SemiBold',
    input: 'IBMPlexSansArabic-Regular',
    medium: 'IBMPlexSansArabic-Medium',
    semiBold: 'IBMPlexSansArabic-SemiBold',
  },
  ja: {
    regular: 'ZenKakuGothicNew-Regular',
    bold: 'ZenKakuGothicNew-Bold',
    input: 'ZenKakuGothicNew-Regular',
    medium: 'ZenKakuGothicNew-Medium',
    semiBold: 'ZenKakuGothicNew-Bold',
  },
};

// A phone clips glyphs in a line that is shorter than the font's own height.
export const MIN_LINE_HEIGHT_RATIOS = {en: 1, ar: 1.55, ja: 1.45};

const SHARED_COLORS = {
  transparent: 'transparent',
  backdrop: '#000000',
  shadow: 'rgba(0, 0, 0, 0.25)',
  illustrationGreen: '#4BCE97',
  illustrationYellow: '#F5CD47',
  illustrationBlue: '#579DFF',
};

// Reference and Settings swap the light page and card colours.
export const COLOR_SCHEMES = {
  light: {
    ...palette.light,
    ...SHARED_COLORS,
    groupedBackground: palette.light.surface,
    groupedSurface: palette.light.background,
  },
  dark: {
    ...palette.dark,
    ...SHARED_COLORS,
    groupedBackground: palette.dark.background,
    groupedSurface: palette.dark.surface,
  },
};
