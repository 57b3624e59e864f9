import { ROLE_NAMES } from '@crew/core/members/roles';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActionMenu } from '@/components/ActionMenu';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/constants/theme';
import { showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { switchOrganisation } from '@/lib/session/organisations';

interface Props {
  reachable: boolean;
  onJoin: () => void;
  style: StyleProp<ViewStyle>;
}

export function OrganisationSwitcher({ reachable, onJoin, style }: Props): ReactElement {
  const colors = useColors();
  const { organisation, member, memberships } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${organisation.name}, ${ROLE_NAMES[member.role]}: switch organisation`}
        tabIndex={reachable ? 0 : -1}
        onPress={() => setOpen(true)}
        style={[style, { backgroundColor: colors.inset }]}
      >
        <View style={styles.names}>
          <Label variant="meta" color="strong" bold numberOfLines={2}>
            {organisation.name}
          </Label>
          <Label variant="small">{ROLE_NAMES[member.role]}</Label>
        </View>
        <Icon name="repeat" size={18} color="muted" />
      </Touchable>
      {open && (
        <ActionMenu
          title="Switch organisation"
          onClose={() => setOpen(false)}
          actions={[
            ...memberships.map(({ orgId, name }) => ({
              label: name,
              icon: orgId === organisation.id ? ('check' as const) : ('briefcase' as const),
              onPress: () => switchOrganisation(orgId).catch(showFailure),
            })),
            { label: 'Join or create another', icon: 'plus', onPress: onJoin },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
