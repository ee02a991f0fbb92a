import type { SessionTimes } from '@withal/core/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldError } from '../ui';
import type { SessionFieldError } from './describeViolation';

type SessionTimeErrorProps = {
  fieldError: SessionFieldError;
  onCorrect: (field: keyof SessionTimes, time: number) => void;
};

export const SessionTimeError = ({
  fieldError: { message, correction },
  onCorrect,
}: SessionTimeErrorProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 pb-3">
      <FieldError message={message} />
      {correction && (
        <Button
          label={t(`sessions.errors.correction.${correction.field}`)}
          size="small"
          className="max-w-full self-start"
          onPress={() => onCorrect(correction.field, correction.time)}
        />
      )}
    </View>
  );
};
