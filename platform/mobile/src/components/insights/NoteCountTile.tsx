import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { formatNumber } from '../../lib/quantities';
import { MemberAvatar } from '../members/MemberAvatar';
import { Text } from '../ui';
import { describeEntry, type MemberEntry } from './rankings';

type NoteCountTileProps = { entry: MemberEntry };

export const NoteCountTile = ({ entry }: NoteCountTileProps): ReactElement => {
  const navigation = useNavigation();
  const { member, value } = entry;
  return (
    <Pressable
      role="button"
      aria-label={describeEntry(entry)}
      onPress={() =>
        navigation.navigate('MemberDetail', { memberId: member.id })
      }
      className="items-center px-1 py-1.5 active:opacity-60"
    >
      <MemberAvatar member={member} size={40} />
      <Text variant="title" className="pt-0.5">
        {formatNumber(value)}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {member.name}
      </Text>
    </Pressable>
  );
};
