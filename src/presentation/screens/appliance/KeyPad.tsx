import type { KeyRole } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KEY_LABELS } from '../../../domain/labels';
import { getSharedActions } from '../../../domain/shared-actions';
import { KEY_ICONS } from '../../components/appliance-icons';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { sendAction, type ControlProps } from '../../store/commands.store';
import { SPACING } from '../../theme';

const VOLUME_ROCKER = {
  label: 'Volume',
  up: 'volumeUp',
  upIcon: 'add',
  down: 'volumeDown',
  downIcon: 'remove',
} as const;
const CHANNEL_ROCKER = {
  label: 'Channel',
  up: 'channelUp',
  upIcon: 'expand-less',
  down: 'channelDown',
  downIcon: 'expand-more',
} as const;
type Rocker = typeof VOLUME_ROCKER | typeof CHANNEL_ROCKER;

/** How many tiles fit in the column beside a rocker. */
const SIDE_TILE_COUNT = 2;

/** Every key but power. Up and down pairs form rockers, as on a remote; the rest are tiles. */
export function KeyPad({ appliance, control }: ControlProps): ReactElement | null {
  const { keys } = getSharedActions([appliance]);
  if (keys.length === 0) return null;

  const rockers = [VOLUME_ROCKER, CHANNEL_ROCKER].filter(
    ({ up, down }) => keys.includes(up) && keys.includes(down),
  );
  // "Down" keys come first, so that they sit left of their "up" keys.
  const tileKeys = keys
    .filter(key => !rockers.some(({ up, down }) => key === up || key === down))
    .sort((a, b) => Number(b.endsWith('Down')) - Number(a.endsWith('Down')));
  const sideKeys = tileKeys.slice(0, rockers.length > 0 ? SIDE_TILE_COUNT : 0);
  const gridKeys = tileKeys.slice(sideKeys.length);

  function getKeyProps(
    key: KeyRole,
    icon: IconName = KEY_ICONS[key],
  ): { icon: IconName; label: string; disabled: boolean; onPress: () => void } {
    return {
      icon,
      label: KEY_LABELS[key],
      disabled: control.isDisabled,
      onPress: () => sendAction(appliance, { action: 'press', params: { key } }),
    };
  }
  const renderTile = (key: KeyRole): ReactElement => (
    <Tile key={key} tone="info" {...getKeyProps(key)} />
  );
  const renderRocker = ({ label, up, upIcon, down, downIcon }: Rocker): ReactElement => (
    <Card style={styles.rocker}>
      <IconButton variant="tonal" size={64} {...getKeyProps(up, upIcon)} />
      <Text variant="strong" color="secondary" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <IconButton variant="tonal" size={64} {...getKeyProps(down, downIcon)} />
    </Card>
  );

  return (
    <View style={styles.pad}>
      {rockers[0] && (
        <View style={styles.row}>
          {renderRocker(rockers[0])}
          {sideKeys.length > 0 && <View style={styles.sideColumn}>{sideKeys.map(renderTile)}</View>}
          {rockers[1] && renderRocker(rockers[1])}
        </View>
      )}
      {gridKeys.length === 1 &&
        gridKeys.map(key => <Button key={key} variant="tonal" {...getKeyProps(key)} />)}
      {gridKeys.length > 1 && (
        <TileGrid columns={Math.min(gridKeys.length, 3)}>{gridKeys.map(renderTile)}</TileGrid>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  rocker: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 0,
  },
  sideColumn: { flex: 1, gap: SPACING.sm },
});
