import type { MemberInput } from '@withal/common';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOpenSessions } from '../../stores/fronterStore';
import { ListRow, ListSection, Switch } from '../ui';

type DormancyFieldProps = {
  control: Control<MemberInput>;
  /** Undefined for a new member. */
  memberId: string | undefined;
};

export const DormancyField = ({
  control,
  memberId,
}: DormancyFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'isDormant' });
  const isDormant = field.value ?? false;
  const isFronting = useOpenSessions().some(
    (session) => session.memberId === memberId,
  );
  return (
    <ListSection>
      <ListRow
        title={t('members.resting')}
        description={t(
          isDormant && isFronting
            ? 'members.editor.restingEndsSession'
            : 'members.editor.restingDescription',
        )}
        trailing={
          <Switch
            label={t('members.resting')}
            isOn={isDormant}
            onChange={field.onChange}
          />
        }
      />
    </ListSection>
  );
};
