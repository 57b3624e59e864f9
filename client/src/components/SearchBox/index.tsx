import { NAME_LIMIT } from '@crew/core/fields';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { radius, space, target } from '@/constants/layout';

interface Props {
  /** Both the placeholder and what a screen reader says. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, onSubmit, autoFocus }: Props): ReactElement {
  return (
    <View style={styles.box}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={NAME_LIMIT}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <IconButton icon="x" label="Clear search" onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: 42, borderRadius: radius.button },
  clearable: { paddingRight: target.normal },
  icon: { position: 'absolute', left: space.gutter, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
