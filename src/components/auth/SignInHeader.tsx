import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { Logo } from '../common/Logo';
import { StackHeader } from '../common/StackHeader';

export function SignInHeader(): ReactElement {
  return (
    <StackHeader>
      <Logo size={MIN_TOUCH_SIZE} />
    </StackHeader>
  );
}
