import type { RelatedMember } from '@withal/core/members';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '../members/MemberAvatar';
import { PressableScale, Text } from '../ui';
import {
  describeRelationship,
  getRelationshipLabel,
} from './relationshipLabels';

type RelationshipChipProps = {
  related: RelatedMember;
  onPress: (related: RelatedMember) => void;
};

export const RelationshipChip = ({
  related,
  onPress,
}: RelationshipChipProps): ReactElement => (
  <PressableScale
    aria-label={describeRelationship(related)}
    onPress={() => onPress(related)}
    className="max-w-full py-1"
  >
    <View className="flex-row items-center gap-2 rounded-card border border-border bg-card py-1 pl-1 pr-3">
      <MemberAvatar member={related.member} size={28} />
      <Text
        variant="control"
        className="shrink font-regular text-muted-foreground"
      >
        {getRelationshipLabel(related.relationship)}{' '}
        <Text variant="control">{related.member.name}</Text>
      </Text>
    </View>
  </PressableScale>
);
