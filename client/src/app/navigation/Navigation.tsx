import { DarkTheme, DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useColors } from '@/constants/theme';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => [options?.title, 'Crew Manager'].filter(Boolean).join(' · '),
};

export function Navigation<Params extends ParamListBase>(
  props: ComponentProps<typeof NavigationContainer<Params>>,
): ReactElement {
  const { gradientTop, surface, line } = useColors();
  const base = useTheme().dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: gradientTop, card: surface, border: line } };
  return <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE} {...props} />;
}
