import type { Tone } from '../../constants/colors';
import type { FoodVerdict } from '../../types/api.generated';
import type { IconName } from '../common/Icon';

export const VERDICT_APPEARANCES: Record<
  FoodVerdict,
  { label: string; tone: Tone; icon: IconName }
> = {
  fine: { label: 'Likely fine', tone: 'primary', icon: 'checkmark-circle' },
  caution: { label: 'Go slow', tone: 'caution', icon: 'alert-circle' },
  trigger: { label: 'Likely trigger', tone: 'danger', icon: 'close-circle' },
};
