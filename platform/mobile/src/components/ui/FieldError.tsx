import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

type FieldErrorProps = { message: string };

export const FieldError = ({ message }: FieldErrorProps): ReactElement => {
  useAnnouncement(message);
  return (
    <Text
      role="alert"

      variant="caption"
      className="shrink font-medium text-destructive"
    >
      {message}
    </Text>
  );
};
