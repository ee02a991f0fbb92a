import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccentColors } from '../../theme';
import { ListRow, ListSection, Switch } from '../ui';
import type { SessionFieldError } from './describeViolation';
import { SessionTimeError } from './SessionTimeError';
import { SessionTimeRow } from './SessionTimeRow';
import { StartShortcuts } from './StartShortcuts';
import type { SessionDraftState } from './useSessionDraft';

type SessionTimeFieldsProps = {
  draftState: SessionDraftState;
  color: string;
  fieldError: SessionFieldError | null;
};

export const SessionTimeFields = ({
  draftState: { draft, setTime, setIsOpen },
  color,
  fieldError,
}: SessionTimeFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const accent = useAccentColors(color);
  const error = fieldError && (
    <SessionTimeError fieldError={fieldError} onCorrect={setTime} />
  );
  const endError = fieldError?.field === 'endAt' && error;
  return (
    <ListSection>
      <View role="group" aria-label={t('sessions.editor.startAt')}>
        <SessionTimeRow
          field="startAt"
          time={draft.startAt}
          onChange={setTime}
        />
        {fieldError?.field === 'startAt' && error}
        <StartShortcuts onSelect={(startAt) => setTime('startAt', startAt)} />
      </View>
      <ListRow
        icon={CircleDot}
        title={t('sessions.editor.isOpen')}
        trailing={
          <Switch
            label={t('sessions.editor.isOpen')}
            isOn={draft.endAt === null}
            color={accent.solid}
            onChange={setIsOpen}
          />
        }
      />
      {(draft.endAt !== null || endError) && (
        <View role="group" aria-label={t('sessions.editor.endAt')}>
          {draft.endAt === null ? (
            <View className="h-3" />
          ) : (
            <SessionTimeRow
              field="endAt"
              time={draft.endAt}
              onChange={setTime}
            />
          )}
          {endError}
        </View>
      )}
    </ListSection>
  );
};
