import type { SetupEvent, SetupTarget } from '../../../domain/setup/appliance-setup';
import type { FlowHeader } from '../../components/FlowScreen';

export interface StepProps {
  header: FlowHeader;
  target: SetupTarget;
  dispatch: (event: SetupEvent) => void;
}
