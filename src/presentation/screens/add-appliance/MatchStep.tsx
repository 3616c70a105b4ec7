import type { ReactElement } from 'react';
import { InlineNotice } from '../../components/InlineNotice';
import { ListenStep } from '../learn/ListenStep';
import type { StepProps } from './step-props';

export function MatchStep({ header, target, dispatch }: StepProps): ReactElement {
  // An air conditioner's off frame may lack the settings that a code set is built from.
  const isAirConditioner = target.type === 'ac';
  return (
    <ListenStep
      header={header}
      target={target}
      title={isAirConditioner ? 'Turn it on with its remote' : 'Press “Power”'}
      onCaptured={press => dispatch({ type: 'pressCaptured', press })}
    >
      {isAirConditioner && <InlineNotice message="Already on? Change the temperature instead." />}
    </ListenStep>
  );
}
