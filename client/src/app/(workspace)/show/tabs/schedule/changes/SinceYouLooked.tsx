import { counted } from '@crew/core/counted';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import type { Unseen } from './use-unseen';

const LINES_IN_BANNER = 3;
/** The banner does not scroll, so long labels must not push the schedule off a phone. */
const CHARACTERS_IN_BANNER = 150;

export function SinceYouLooked({ lines, acknowledge }: Unseen): ReactElement {
  const [open, setOpen] = useState(false);
  if (lines.length <= LINES_IN_BANNER && lines.join('').length <= CHARACTERS_IN_BANNER) {
    const message = ['Since you looked:', ...lines].join(lines.length > 1 ? '\n' : ' ');
    return <Banner message={message} action={{ label: 'Got it', onPress: acknowledge }} />;
  }
  return (
    <>
      <Banner
        message={`Since you looked: ${counted(lines.length, 'change')}`}
        action={{ label: 'See them', onPress: () => setOpen(true) }}
      />
      {open && (
        <Sheet
          title="Since you looked"
          onClose={() => setOpen(false)}
          footer={<Button label="Got it" onPress={acknowledge} />}
        >
          <View tabIndex={0} style={styles.lines}>
            {lines.map((line, index) => (
              <Label key={index} color="strong">
                {line}
              </Label>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.gutter } });
