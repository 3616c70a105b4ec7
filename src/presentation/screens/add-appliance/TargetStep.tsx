import { APPLIANCE_TYPES } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPLIANCE_TYPE_LABELS } from '../../../domain/labels';
import type { SetupTarget } from '../../../domain/setup/appliance-setup';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FlowScreen } from '../../components/FlowScreen';
import { InlineNotice } from '../../components/InlineNotice';
import { SelectField } from '../../components/SelectField';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { listCodeCandidates } from '../../store/codes.store';
import { useIsOffline } from '../../store/connection.store';
import { useHub } from '../../store/setup.store';
import { SPACING } from '../../theme';
import { HubField } from '../hubs/HubField';
import { BrandSheet } from './BrandSheet';
import { RemoteOptions } from './RemoteOptions';
import type { StepProps } from './step-props';

export function TargetStep({ header, target, dispatch }: StepProps): ReactElement {
  const isHubOnline = useHub(target.hubId)?.status === 'online';
  const isDisabled = useIsOffline() || !isHubOnline;
  const [isBrandSheetOpen, setIsBrandSheetOpen] = useState(false);
  const [loadCandidates, isLoading] = useAsyncAction(async () => {
    const candidates = await listCodeCandidates(target.type, target.brand);
    dispatch({ type: 'candidatesLoaded', target, candidates });
  });
  const hasCodeSets = target.type !== 'other';

  function changeTarget(changes: Partial<SetupTarget>): void {
    dispatch({ type: 'targetChosen', target: { ...target, ...changes } });
  }

  function continueSetup(): void {
    if (!hasCodeSets) dispatch({ type: 'stepOpened', step: { name: 'keys' } });
    else if (target.brand) loadCandidates();
    else setIsBrandSheetOpen(true);
  }

  const footer = (
    <Button label="Continue" loading={isLoading} disabled={isDisabled} onPress={continueSetup} />
  );
  return (
    <FlowScreen {...header} footer={footer}>
      <View style={styles.fields}>
        <HubField
          hubId={target.hubId}
          error={
            isHubOnline ? undefined : 'Hub offline. Check its power and Wi-Fi, or choose another.'
          }
          onChange={hubId => changeTarget({ hubId })}
        />
        <Field label="Type">
          <TileGrid columns={3} role="radiogroup" aria-label="Type">
            {APPLIANCE_TYPES.map(type => (
              <Tile
                key={type}
                icon={APPLIANCE_ICONS[type]}
                label={APPLIANCE_TYPE_LABELS[type]}
                selected={type === target.type}
                onPress={() => type !== target.type && changeTarget({ type, brand: '' })}
              />
            ))}
          </TileGrid>
        </Field>
        {hasCodeSets ? (
          <SelectField
            label="Brand"
            value={target.brand}
            placeholder="Choose a brand"
            onPress={() => setIsBrandSheetOpen(true)}
          />
        ) : (
          <InlineNotice message="Anything with an infrared remote works. Next, the hub learns its keys from the original remote." />
        )}
      </View>
      {hasCodeSets && <RemoteOptions dispatch={dispatch} disabled={isDisabled} />}
      <BrandSheet
        visible={isBrandSheetOpen}
        type={target.type}
        selected={target.brand}
        onSelect={brand => changeTarget({ brand })}
        onClose={() => setIsBrandSheetOpen(false)}
      />
    </FlowScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
