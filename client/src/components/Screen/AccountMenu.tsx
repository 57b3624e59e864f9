import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';
import { radius, target } from '@/constants/layout';
import { useWebApp } from '@/lib/device/web-app/store';
import { menuAction } from '@/lib/helpers/leave-guard';
import { useHasPass, useMe } from '@/lib/session';
import { askToSignOut } from '@/lib/session/sign-out';

export function AccountMenu(): ReactElement {
  const { user } = useMe();
  const hasPass = useHasPass();
  const navigation = useNavigation();
  const installability = useWebApp((state) => state.installability);
  const [open, setOpen] = useState(false);
  const go = (name: 'Settings' | 'Organisations'): void =>
    navigation.dispatch(menuAction(name, navigation.getState()?.routes ?? []));
  return (
    <>
      <View style={styles.place}>
        <Avatar name={user.displayName} />
        {/* Laid over the initials, which are a picture and no part of its name. */}
        <Touchable aria-label="Account" onPress={() => setOpen(true)} style={styles.button}>
          {null}
        </Touchable>
      </View>
      {open && (
        <ActionMenu
          title={user.displayName}
          onClose={() => setOpen(false)}
          actions={[
            { label: 'Settings', icon: 'settings', onPress: () => go('Settings') },
            !hasPass && { label: 'Organisations', icon: 'briefcase', onPress: () => go('Organisations') },
            installability?.kind === 'offered' && {
              label: 'Install',
              icon: 'download',
              onPress: installability.install,
            },
            { label: 'Sign out', icon: 'log-out', onPress: askToSignOut },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', inset: 0, borderRadius: radius.bar },
  place: {
    width: target.normal,
    height: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 2,
  },
});
