import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { WifiNetwork } from '../../../domain/device/hub-provisioner';
import {
  getSignalStrength,
  type SignalStrength,
  type WifiCredentials,
} from '../../../domain/setup/pairing-state';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { FormError } from '../../components/FormError';
import { Icon, type IconName } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { StepHeading } from '../../components/StepHeading';
import { TextField } from '../../components/TextField';
import { createThemedStyles, ICON_SIZE, SPACING } from '../../theme';
import type { WifiForm } from './usePairing';

const SIGNAL_INDICATORS: Record<SignalStrength, { icon: IconName; label: string }> = {
  strong: { icon: 'signal-wifi-4-bar', label: 'Strong signal' },
  fair: { icon: 'network-wifi-3-bar', label: 'Fair signal' },
  weak: { icon: 'network-wifi-1-bar', label: 'Weak signal' },
};

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

interface WifiStepProps {
  header: FlowHeader;
  form: WifiForm;
  /** Null during the hub's scan. */
  networks: WifiNetwork[] | null;
  onRescan: () => void;
  onSubmit: (credentials: WifiCredentials) => void;
}

function getNetworkRow({ ssid, rssi, isSecured }: WifiNetwork): ListRowProps {
  const { icon, label } = SIGNAL_INDICATORS[getSignalStrength(rssi)];
  return {
    icon,
    title: ssid,
    detail: isSecured ? label : `${label} · No password`,
    accessory: isSecured && <Icon name="lock" size={ICON_SIZE.sm} color="tertiary" />,
  };
}

export function WifiStep({
  header,
  form,
  networks,
  onRescan,
  onSubmit,
}: WifiStepProps): ReactElement {
  const styles = useStyles();
  const { control } = form;
  const [networkKind, ssid] = useWatch({ control, name: ['networkKind', 'ssid'] });
  const isTyped = networkKind === 'typed';
  const selected = isTyped ? undefined : networks?.find(network => network.ssid === ssid);
  const submitCredentials = (): void =>
    void form.handleSubmit(credentials => onSubmit(credentials))();

  function selectNetwork(network: WifiNetwork | null): void {
    const listedKind = network?.isSecured ? 'secured' : 'open';
    const values = {
      networkKind: network ? listedKind : 'typed',
      ssid: network?.ssid ?? '',
      password: network?.isSecured === false ? '' : form.getValues('password'),
    } as const;
    form.reset(values, { keepDefaultValues: true });
  }

  const passwordField = (
    <TextField
      {...VERBATIM_INPUT}
      control={control}
      name="password"
      label="Password"
      hint={isTyped ? 'Leave it empty for an open network.' : undefined}
      autoFocus={!isTyped}
      secureTextEntry
      returnKeyType="go"
      onSubmitEditing={submitCredentials}
    />
  );
  const canSubmit = networks !== null && (isTyped || selected !== undefined);
  return (
    <FlowScreen
      {...header}
      // Remounting scrolls to the top, where the selected network stays clear of the keyboard.
      key={isTyped ? '' : selected?.ssid}
      footer={<Button label="Connect" disabled={!canSubmit} onPress={submitCredentials} />}
    >
      <StepHeading
        title="Choose your Wi-Fi"
        message={
          networks
            ? 'These are the 2.4 GHz networks that the hub can see.'
            : 'The hub is looking for networks…'
        }
      />
      {networks ? (
        <View style={styles.list}>
          {selected && (
            <SelectedNetwork form={form} row={getNetworkRow(selected)}>
              {selected.isSecured && passwordField}
            </SelectedNetwork>
          )}
          {isTyped && (
            <SelectedNetwork form={form} row={{ icon: 'wifi-find', title: 'Another network' }}>
              <TextField
                {...VERBATIM_INPUT}
                control={control}
                name="ssid"
                label="Network name"
                autoFocus
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
              />
              {passwordField}
            </SelectedNetwork>
          )}
          {networks.length === 0 && !isTyped && (
            <InlineNotice
              tone="warning"
              message="The hub found none. Move it closer to your router, or type the network's name."
            />
          )}
          {networks
            .filter(network => network !== selected)
            .map(network => (
              <Card key={network.ssid} flush>
                <ListRow dense {...getNetworkRow(network)} onPress={() => selectNetwork(network)} />
              </Card>
            ))}
          {!isTyped && (
            <Card flush>
              <ListRow
                dense
                icon="add"
                title="Another network…"
                onPress={() => selectNetwork(null)}
              />
            </Card>
          )}
          <Button label="Scan again" icon="refresh" variant="text" onPress={onRescan} />
        </View>
      ) : (
        <Skeleton rowHeight={58} />
      )}
    </FlowScreen>
  );
}

interface SelectedNetworkProps {
  form: WifiForm;
  row: ListRowProps;
  children: ReactNode;
}

function SelectedNetwork({ form, row, children }: SelectedNetworkProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Card flush style={styles.selectedCard}>
        <ListRow dense {...row} accessory={<Icon name="check-circle" color="primary" />} />
        {children ? <View style={styles.fields}>{children}</View> : null}
      </Card>
      <FormError control={form.control} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: SPACING.sm, marginTop: -SPACING.sm },
  selectedCard: { borderWidth: 2, borderColor: colors.primaryFill },
  fields: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.xs },
}));
