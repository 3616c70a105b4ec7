import { SCENE_ICONS, type SceneIcon } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { IconCircle } from '../../components/IconCircle';
import { TileGrid } from '../../components/TileGrid';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { SCENE_ICON_LABELS, SCENE_ICON_PROPS } from './scene-icons';

interface IconPickerProps {
  value: SceneIcon | undefined;
  onChange: (icon: SceneIcon) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Icon">
      <Card style={styles.card}>
        <TileGrid fixed columns={5} role="radiogroup" aria-label="Icon">
          {SCENE_ICONS.map(icon => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={SCENE_ICON_LABELS[icon]}
              aria-checked={icon === value}
              onPress={() => onChange(icon)}
              style={[styles.option, icon === value && styles.selectedOption]}
            >
              <IconCircle {...SCENE_ICON_PROPS[icon]} filled={icon === value} />
            </Touchable>
          ))}
        </TileGrid>
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { padding: SPACING.sm },
  option: {
    alignSelf: 'center',
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primaryFill },
}));
