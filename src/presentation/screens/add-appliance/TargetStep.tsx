import { APPLIANCE_TYPES, routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { APPLIANCE_TYPE_LABELS } from '../../../domain/labels';
import type { SetupTarget } from '../../../domain/setup/appliance-setup';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FlowScreen } from '../../components/FlowScreen';
import { FormError } from '../../components/FormError';
import { InlineNotice } from '../../components/InlineNotice';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { listCodeCandidates } from '../../store/codes.store';
import { useIsOffline } from '../../store/connection.store';
import { useHub } from '../../store/setup.store';
import { SPACING } from '../../theme';
import { HubField } from '../hubs/HubField';
import { BrandField } from './BrandField';
import { RemoteOptions } from './RemoteOptions';
import type { StepProps } from './step-props';

export function TargetStep({ header, target, dispatch }: StepProps): ReactElement {
  const isHubOnline = useHub(target.hubId)?.status === 'online';
  const isDisabled = useIsOffline() || !isHubOnline;
  const form = useForm({
    resolver: zodResolver(routes.listCodeCandidates.query),
    values: { type: target.type, brand: target.brand },
  });
  const [loadCandidates, isLoading] = useFormSubmit(form, async ({ type, brand }) =>
    dispatch({
      type: 'candidatesLoaded',
      target,
      candidates: await listCodeCandidates(type, brand),
    }),
  );
  const { errors } = form.formState;
  const hasCodeSets = target.type !== 'other';

  function changeTarget(changes: Partial<SetupTarget>): void {
    dispatch({ type: 'targetChosen', target: { ...target, ...changes } });
  }

  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        label="Continue"
        loading={isLoading}
        disabled={isDisabled}
        onPress={
          hasCodeSets
            ? loadCandidates
            : () => dispatch({ type: 'stepOpened', step: { name: 'keys' } })
        }
      />
    </>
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
          <BrandField
            type={target.type}
            brand={target.brand}
            error={errors.brand && 'Choose a brand.'}
            onChange={brand => changeTarget({ brand })}
          />
        ) : (
          <InlineNotice message="Anything with an infrared remote works. Next, the hub learns its keys from the original remote." />
        )}
      </View>
      {hasCodeSets && <RemoteOptions dispatch={dispatch} disabled={isDisabled} />}
    </FlowScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
