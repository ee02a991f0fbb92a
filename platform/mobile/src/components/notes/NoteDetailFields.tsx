import type { MemberOverview } from '@withal/common';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ListSection } from '../ui';
import { MemberTagField } from './MemberTagField';
import { MoodField } from './MoodField';
import type { NoteFormApi } from './noteFormValues';
import { NoteTimeField } from './NoteTimeField';

type NoteDetailFieldsProps = {
  control: NoteFormApi['control'];
  membersById: Map<string, MemberOverview>;
};

export const NoteDetailFields = ({
  control,
  membersById,
}: NoteDetailFieldsProps): ReactElement => {
  const { field: at } = useController({ control, name: 'at' });
  const { field: memberIds } = useController({ control, name: 'memberIds' });
  const { field: mood } = useController({ control, name: 'mood' });
  return (
    <ListSection>
      <NoteTimeField value={at.value} onChange={at.onChange} />
      <MemberTagField
        value={memberIds.value}
        onChange={(ids) => memberIds.onChange([...ids].sort())}
        membersById={membersById}
      />
      <MoodField value={mood.value} onChange={mood.onChange} />
    </ListSection>
  );
};
