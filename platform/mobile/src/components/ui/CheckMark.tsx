import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '../../lib/cn';
import { Icon } from './Icon';

type CheckMarkProps = { isChecked: boolean };

/** Decorative: the row around it carries the role and the checked state. */
export const CheckMark = ({ isChecked }: CheckMarkProps): ReactElement => (
  <View
    className={cn(
      'size-6 items-center justify-center rounded-full border-2',
      isChecked ? 'border-primary bg-primary' : 'border-muted-foreground/70',
    )}
  >
    {isChecked && <Icon icon={Check} size={15} token="primary-foreground" />}
  </View>
);
