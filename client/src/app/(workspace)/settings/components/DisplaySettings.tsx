import type { ReactElement } from 'react';
import { ChipRow, type Choice } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Section } from '@/components/Section';
import { setPreferences, usePreferences, type Preferences } from '@/lib/device/preferences';

const CLOCKS: Choice<Preferences['clock']>[] = [
  { value: '12h', label: '12 hour · 7:30 PM' },
  { value: '24h', label: '24 hour · 19:30' },
];
const THEMES: Choice<Preferences['theme']>[] = [
  { value: 'system', label: 'System', icon: 'smartphone' },
  { value: 'light', label: 'Light', icon: 'sun' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function DisplaySettings(): ReactElement {
  const preferences = usePreferences();
  return (
    <Section title="Display" hint="For this device.">
      <Field label="Clock">
        <ChipRow
          label="Clock"
          options={CLOCKS}
          value={preferences.clock}
          onChange={(clock) => setPreferences({ clock })}
        />
      </Field>
      <Field label="Theme">
        <ChipRow
          label="Theme"
          options={THEMES}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
      </Field>
    </Section>
  );
}
