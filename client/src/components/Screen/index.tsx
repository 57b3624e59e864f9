import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Backdrop } from '@/components/Backdrop';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { maxWidth, space } from '@/constants/layout';
import { afterPaint } from '@/lib/helpers/after-paint';
import { Notices } from './Notices';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  children?: ReactNode;
  /** Scrolls the content. Leave it off around a list that scrolls itself. */
  scroll?: boolean;
  /** Keeps a form or a page of text to a readable width. */
  narrow?: boolean;
  /** A row of actions under the thumb. */
  footer?: ReactNode;
}

/** The frame of every signed-in screen. */
export function Screen({ children, scroll, narrow, footer, ...bar }: Props): ReactElement {
  const { title, back } = bar;
  const navigation = useNavigation();
  // New options render the navigator again, and only the browser's tab shows this one.
  useEffect(() => afterPaint(() => navigation.setOptions({ title })), [navigation, title]);

  const column = [styles.column, narrow && styles.narrow];
  return (
    <Backdrop>
      <Box style={[styles.column, styles.head]}>
        <TopBar {...bar} />
        {!back && (
          <Label variant="page" role="heading" style={styles.title}>
            {title}
          </Label>
        )}
        <Notices />
      </Box>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.foot]}>
          {children}
        </ScrollView>
      ) : (
        <Box style={[column, styles.fill, styles.foot]}>{children}</Box>
      )}
      {footer && (
        <Row wrap justify="flex-end" style={[column, styles.foot]}>
          {footer}
        </Row>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: maxWidth.content,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  narrow: { maxWidth: maxWidth.form },
  head: { paddingTop: space.gutter, paddingBottom: space.md },
  title: { textAlign: 'center' },
  fill: { flex: 1 },
  foot: { paddingBottom: space.gutter },
});
