import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SettingsGroup } from '../../components/SettingsGroup';

const STEPS = [
  {
    icon: 'campaign',
    title: 'Your supplier announces an event',
    detail: "You're notified an hour before it and when it starts.",
  },
  {
    icon: 'thermostat',
    title: 'Running air conditioners ease off',
    detail: 'Cooling is set a little higher, heating a little lower. Those that are off stay off.',
  },
  {
    icon: 'settings-backup-restore',
    title: 'Your temperatures come back',
    detail: 'They are restored at the end, unless you change them yourself.',
  },
] as const;

export function MissionExplanation(): ReactElement {
  return (
    <Section title="How it works">
      <SettingsGroup>
        {STEPS.map(step => (
          <ListRow key={step.title} dense {...step} />
        ))}
      </SettingsGroup>
    </Section>
  );
}
