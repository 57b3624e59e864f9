import { dialled } from '@crew/core/details/text';
import { messageAsText } from '@crew/core/reach/plain-text';
import type { Contact, Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { composeText, shareText } from '@/lib/device/texting';
import { showFailure } from '@/lib/helpers/overlays';

interface Props {
  message: Message;
  /** Of its thread. */
  title: string;
  unreached: Contact[];
}

/** The last step, which needs no server: the PM's own phone. */
export function TextUnreached({ message, title, unreached }: Props): ReactElement | null {
  if (unreached.length === 0) return null;
  const text = messageAsText(message, { title });
  const numbers = unreached.flatMap(({ phone }) => (phone ? dialled(phone) : []));
  const numberless = unreached.filter(({ phone }) => !phone).map(({ displayName }) => displayName);
  const whom =
    numberless.length > 0 ? `${numbers.length} of the ${unreached.length}` : `the ${numbers.length}`;
  return (
    <View style={styles.box}>
      <Row wrap>
        {numbers.length > 0 && (
          <Button
            grow
            variant="secondary"
            icon="message-circle"
            label={`Text ${whom} not reached`}
            onPress={() => composeText(numbers, text).catch(showFailure)}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="share"
          label="Share as text"
          onPress={() => shareText(text).catch(showFailure)}
        />
      </Row>
      {numberless.length > 0 && (
        <Label variant="meta" numberOfLines={2}>
          No phone number: {numberless.join(', ')}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: space.sm } });
