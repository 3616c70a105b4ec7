import type { Scene, ScheduleTarget } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { describeActions } from '../../../domain/automation/scenes';
import { TargetRow } from '../../components/action-picker/TargetRow';
import { TargetSheet } from '../../components/action-picker/TargetSheet';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SelectionSheet, type SelectionOption } from '../../components/SelectionSheet';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useResource } from '../../hooks/useResource';
import { getAppliance } from '../../store/homes.store';
import { useScene, useScenesStore } from '../../store/scenes.store';
import { SCENE_ICON_PROPS } from '../scenes/scene-icons';

interface TargetFieldProps {
  value: ScheduleTarget | undefined;
  error: string | undefined;
  /** `targetName` is the name of the chosen scene or appliance. */
  onChange: (target: ScheduleTarget, targetName: string | undefined) => void;
}

function createSceneOption({ id, name, icon, actions }: Scene): SelectionOption {
  return {
    ...SCENE_ICON_PROPS[icon],
    value: id,
    label: name,
    detail: describeActions(actions),
    disabled: actions.length === 0,
  };
}

/** One row per kind of target. The row of the chosen kind shows the choice. */
export function TargetField({ value, error, onChange }: TargetFieldProps): ReactElement {
  const scenes = useResource(useScenesStore);
  const [openSheet, setOpenSheet] = useState<ScheduleTarget['targetType'] | null>(null);
  const action = value?.targetType === 'action' ? value.targetRef : undefined;
  const scene = useScene(value?.targetType === 'scene' ? value.targetRef.sceneId : undefined);
  const checkmark = <Icon name="check-circle" color="primary" />;
  const hasNoScenes = scenes.data?.length === 0;

  function selectScene(sceneId: string): void {
    const name = scenes.data?.find(({ id }) => id === sceneId)?.name;
    onChange({ targetType: 'scene', targetRef: { sceneId } }, name);
  }

  return (
    <Field label="What to run" error={error}>
      <SettingsGroup>
        {action ? (
          <TargetRow target={action} accessory={checkmark} onPress={() => setOpenSheet('action')} />
        ) : (
          <ListRow
            dense
            icon="settings-remote"
            tone={value ? 'neutral' : 'primary'}
            title={value ? 'A single action instead' : 'A single action'}
            onPress={() => setOpenSheet('action')}
          />
        )}
        {scene ? (
          <ListRow
            dense
            {...SCENE_ICON_PROPS[scene.icon]}
            title={scene.name}
            detail={`Scene · ${describeActions(scene.actions)}`}
            accessory={checkmark}
            onPress={() => setOpenSheet('scene')}
          />
        ) : (
          <ListRow
            dense
            icon="auto-awesome"
            tone={value || hasNoScenes ? 'neutral' : 'primary'}
            title={action ? 'A scene instead' : 'A scene'}
            detail={hasNoScenes ? 'Add one on the Scenes tab first.' : undefined}
            onPress={hasNoScenes ? undefined : () => setOpenSheet('scene')}
          />
        )}
      </SettingsGroup>
      {openSheet === 'action' && (
        <TargetSheet
          title="Single action"
          initialTarget={action}
          onSubmit={targetRef =>
            onChange({ targetType: 'action', targetRef }, getAppliance(targetRef.applianceId)?.name)
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      <SelectionSheet
        visible={openSheet === 'scene'}
        title="Choose a scene"
        options={scenes.data?.map(createSceneOption) ?? null}
        error={scenes.error}
        onRetry={() => void scenes.refresh()}
        selected={scene?.id}
        onSelect={selectScene}
        onClose={() => setOpenSheet(null)}
      />
    </Field>
  );
}
