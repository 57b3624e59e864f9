import { counted } from '@crew/core/counted';
import type { Template } from '@crew/core/templates/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { deleteTemplate } from '@/lib/subjects/templates';

export function TemplateCard({ template: { id, name, itemCount } }: { template: Template }): ReactElement {
  async function remove(): Promise<void> {
    if (await askToDelete(name, 'Shows built from it keep their schedules.')) await deleteTemplate(id);
  }
  return (
    <Card stripe="blue" style={styles.card}>
      <View style={styles.text}>
        <Label variant="card">{name}</Label>
        <Label variant="meta">{counted(itemCount, 'item')}</Label>
      </View>
      <IconButton icon="trash-2" label={`Delete ${name}`} onPress={() => void remove().catch(showFailure)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  text: { flex: 1 },
});
