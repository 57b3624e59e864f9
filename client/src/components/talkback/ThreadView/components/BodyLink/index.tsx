import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { showFailure } from '@/lib/helpers/overlays';
import type { BodyLinkProps } from './types';

export function BodyLink({ address, text, color }: BodyLinkProps): ReactElement {
  return (
    <Label
      role="link"
      color={color}
      onPress={() => void Linking.openURL(address).catch(showFailure)}
      style={styles.link}
    >
      {text}
    </Label>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
