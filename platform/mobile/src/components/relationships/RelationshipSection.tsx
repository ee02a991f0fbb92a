import { StackActions, useNavigation } from '@react-navigation/native';
import type { MemberOverview } from '@withal/common';
import type { RelatedMember } from '@withal/core/members';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showMenu } from '../../lib/dialogs';
import { Card, SectionHeading, Text } from '../ui';
import { describeRelationship } from './relationshipLabels';
import { RelationshipChip } from './RelationshipChip';

type RelationshipSectionProps = {
  member: MemberOverview;
  relatedMembers: RelatedMember[];
};

export const RelationshipSection = ({
  member,
  relatedMembers,
}: RelationshipSectionProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = member.archivedAt !== null;
  if (isReadOnly && relatedMembers.length === 0) return null;

  const openEditor = (relationshipId?: string): void =>
    navigation.navigate('RelationshipEditor', {
      memberId: member.id,
      relationshipId,
    });

  // navigate would replace the params of the current MemberDetail.
  const openMember = ({ member: { id } }: RelatedMember): void =>
    navigation.dispatch(StackActions.push('MemberDetail', { memberId: id }));

  const openMenu = async (related: RelatedMember): Promise<void> => {
    const choice = await showMenu({
      title: describeRelationship(related),
      items: [
        {
          value: 'view',
          label: t('relationships.viewMember', { name: related.member.name }),
          icon: UserRound,
        },
        { value: 'edit', label: t('relationships.edit'), icon: Pencil },
      ],
    });
    if (choice === 'view') openMember(related);
    if (choice === 'edit') openEditor(related.relationship.id);
  };

  const addAction = {
    label: t('relationships.add'),
    accessibilityLabel: t('relationships.addLabel'),
    onPress: () => openEditor(),
  };

  return (
    <View>
      <SectionHeading
        title={t('relationships.title')}
        action={isReadOnly ? undefined : addAction}
      />
      {relatedMembers.length === 0 && (
        <Card className="py-3">
          <Text variant="label">{t('relationships.empty.title')}</Text>
          <Text variant="caption">{t('relationships.empty.message')}</Text>
        </Card>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {relatedMembers.map((related) => (
          <RelationshipChip
            key={related.relationship.id}
            related={related}
            onPress={isReadOnly ? openMember : openMenu}
          />
        ))}
      </View>
    </View>
  );
};
