import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      primaryContainer: colors.actionTint,
      onPrimaryContainer: colors.actionText,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accent,
      onSecondaryContainer: colors.onAccent,
      background: colors.gradientTop,
      onBackground: colors.strong,
      surface: colors.surface,
      onSurface: colors.strong,
      surfaceVariant: colors.line,
      onSurfaceVariant: colors.muted,
      outline: colors.inputBorder,
      outlineVariant: colors.line,
      error: colors.danger,
      errorContainer: colors.dangerTint,
      backdrop: colors.scrim,
      // A toast.
      inverseSurface: colors.strong,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.surface,
      // A dialog.
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

export const lightTheme = paperTheme(MD3LightTheme, lightColors);
export const darkTheme = paperTheme(MD3DarkTheme, darkColors);

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}

/**
 * A hook for a StyleSheet made once for each theme. For parts that a list repeats: the web converts an
 * inline style on every render, and a StyleSheet's only once.
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles,
): () => Styles {
  const [light, dark] = [
    StyleSheet.create<Styles>(make(lightColors)),
    StyleSheet.create<Styles>(make(darkColors)),
  ];
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
