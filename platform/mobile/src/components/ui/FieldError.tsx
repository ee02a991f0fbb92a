import type { ReactElement } from 'react';
import { Text } from './Text';

type FieldErrorProps = { message: string };

export const FieldError = ({ message }: FieldErrorProps): ReactElement => (
  <Text
    role="alert"
    aria-live="polite"
    variant="caption"
    className="shrink font-medium text-destructive"
  >
    {message}
  </Text>
);
