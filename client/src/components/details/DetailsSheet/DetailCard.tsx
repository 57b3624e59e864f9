import { checkOutDate, isBlank } from '@crew/core/details/day';
import { kindOfLabel } from '@crew/core/details/kinds';
import type { Detail } from '@crew/core/details/schemas';
import { addressIn, dialled, passwordIn, phonesIn } from '@crew/core/details/text';
import type { Show } from '@crew/core/shows/schemas';
import { daysBetween, formatDay } from '@crew/core/time/dates';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { AddressButtons } from '@/components/details/AddressButtons';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { copyText } from '@/lib/device/clipboard';
import { showFailure } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import { KIND_ICONS, wordAudience } from './wording';

interface Props {
  detail: Detail;
  show: Show;
  /** Given only where it can be edited. */
  onEdit?: () => void;
}

export function DetailCard({ detail, show, onEdit }: Props): ReactElement {
  const { label, text, audience, nights } = detail;
  const colors = useColors();
  const kind = kindOfLabel(label);
  const phones = phonesIn(detail);
  const address = addressIn(detail, show.city);
  const password = passwordIn(detail);
  const facts = [
    // Crew are told only what they should keep to themselves.
    (useIsManager() || audience === 'party') && wordAudience(audience, show).name,
    nights > 1 && `Night ${daysBetween(detail.date, show.date) + 1} of ${nights}`,
    nights > 1 && `Out ${formatDay(checkOutDate(detail))}`,
  ].filter(Boolean);

  return (
    <View role="group" aria-label={label} style={[styles.card, { backgroundColor: colors.inset }]}>
      <Row>
        <Icon name={KIND_ICONS[kind]} color="muted" />
        <View style={styles.heading}>
          <Label variant="strong">{label}</Label>
          {facts.length > 0 && <Label variant="meta">{facts.join(' · ')}</Label>}
        </View>
        {onEdit && isBlank(detail) && (
          <Button
            label="Fill in"
            accessibilityLabel={`Fill in ${label}`}
            variant="secondary"
            onPress={onEdit}
          />
        )}
        {onEdit && !isBlank(detail) && <IconButton icon="edit-2" label={`Edit ${label}`} onPress={onEdit} />}
      </Row>
      {!isBlank(detail) && <Label selectable>{text}</Label>}
      {!onEdit && isBlank(detail) && <Label variant="meta">Still blank</Label>}
      {(phones.length > 0 || address !== undefined || password !== undefined) && (
        <Row wrap>
          {phones.map((phone) => (
            <Button
              key={phone}
              label={phone}
              accessibilityLabel={`Call ${phone}`}
              icon="phone"
              variant="secondary"
              onPress={() => openURL(`tel:${dialled(phone)}`).catch(showFailure)}
            />
          ))}
          {address && <AddressButtons address={address} of={label} />}
          {password && (
            <Button
              label="Copy password"
              icon="copy"
              variant="secondary"
              onPress={() => copyText(password)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter, borderRadius: radius.button },
  heading: { flex: 1 },
});
