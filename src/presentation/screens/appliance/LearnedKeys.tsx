import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import type { HomeStackParamList } from '../../navigation/params/home';
import type { StackNavigation } from '../../navigation/types';
import { sendAction, type ControlProps } from '../../store/commands.store';

/** The learned keys without a role. Those with one appear among the normal controls. */
export function LearnedKeys({
  appliance,
  control,
  isOwner,
}: ControlProps & { isOwner: boolean }): ReactElement | null {
  const navigation = useNavigation<StackNavigation<HomeStackParamList>>();
  const extraKeys = appliance.learnedKeys.filter(key => !key.role);
  if (extraKeys.length === 0 && !isOwner) return null;

  const learnAction = {
    label: 'Learn a key',
    disabled: control.isDisabled,
    onPress: () => navigation.navigate('LearnKey', { applianceId: appliance.id }),
  };
  return (
    <Section title="Learned keys" action={isOwner ? learnAction : undefined}>
      {extraKeys.length === 0 ? (
        <Text color="secondary">Missing a key? Teach it with the original remote.</Text>
      ) : (
        <TileGrid columns={3}>
          {extraKeys.map(({ id, label }) => (
            <Tile
              key={id}
              icon="radio-button-checked"
              tone="warning"
              label={label}
              disabled={control.isDisabled}
              onPress={() =>
                sendAction(appliance, { action: 'pressLearned', params: { keyId: id } })
              }
            />
          ))}
        </TileGrid>
      )}
    </Section>
  );
}
