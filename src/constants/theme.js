import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 10, card: 14, sheet: 22, round: 999 };
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
/** A header never scrolls away, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.25;

// Each name is both the file name (Android) and the PostScript name (iOS).
export const FONT_FAMILIES = {
  heading: 'BricolageGrotesque-Bold',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.heading, fontSize: 34, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 20, lineHeight: 25 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
};

const FIXED_COLORS = {
  gradientStart: '#0A6A74',
  gradientEnd: '#04343D',
  onGradient: '#FFFFFF',
  onGradientMuted: '#D3EEF0',
  gradientOverlay: 'rgba(255, 255, 255, 0.16)',
  gold: '#F7BE4B',
  onGold: '#04343D',
  viewer: '#22363A',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

// A tone is a pair of tokens: `<tone>` for text and icons, `<tone>Tint` for the background.
const LIGHT_COLORS = {
  primary: '#0A6A74',
  onPrimary: '#FFFFFF',
  primaryTint: '#D3EEF0',
  background: '#F3F6F6',
  surface: '#FFFFFF',
  divider: '#DCE4E5',
  chipBorder: '#BFCDCF',
  backdrop: 'rgba(4, 20, 24, 0.55)',
  text: '#10282D',
  muted: '#52666A',
  mutedTint: '#E7EDEE',
  success: '#1B6B34',
  successTint: '#DDF3E1',
  warning: '#7A4E00',
  warningTint: '#FDEFCF',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FCE4E1',
  info: '#1C56A8',
  infoTint: '#DFEBFC',
  personal: '#6A3FA8',
  personalTint: '#ECE3FA',
};

const DARK_COLORS = {
  primary: '#63CDD8',
  onPrimary: '#04343D',
  primaryTint: '#12414A',
  background: '#0C1517',
  surface: '#162326',
  divider: '#28393D',
  chipBorder: '#52666A',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  text: '#E6EFF0',
  muted: '#9DB1B5',
  mutedTint: '#28393D',
  success: '#86D99B',
  successTint: '#15331E',
  warning: '#F4C566',
  warningTint: '#3A2C0C',
  danger: '#FFB0A8',
  onDanger: '#431C19',
  dangerTint: '#431C19',
  info: '#A5C6FA',
  infoTint: '#172C4C',
  personal: '#CDB4F5',
  personalTint: '#2D2147',
};

export const SHADOWS = {
  card: '0 1px 2px rgba(16, 40, 45, 0.14)',
  raised: '0 2px 8px rgba(16, 40, 45, 0.3)',
};

/** Overrides every Material color, so that Paper's default purple never shows. */
function mapPaperColors(colors) {
  const { surface, text, muted, primary, onPrimary, primaryTint } = colors;
  return {
    primaryContainer: primaryTint,
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryTint,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryTint,
    onTertiaryContainer: primary,
    onBackground: text,
    onSurface: text,
    surfaceVariant: colors.mutedTint,
    onSurfaceVariant: muted,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: muted,
    outline: muted,
    outlineVariant: colors.divider,
    error: colors.danger,
    onError: colors.onDanger,
    errorContainer: colors.dangerTint,
    onErrorContainer: colors.danger,
    inverseSurface: text,
    inverseOnSurface: surface,
    inversePrimary: primaryTint,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

const createTheme = (paperTheme, colors) => ({
  ...paperTheme,
  fonts: configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: { ...paperTheme.colors, ...mapPaperColors(colors), ...FIXED_COLORS, ...colors },
});

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createTheme(MD3DarkTheme, DARK_COLORS),
};
