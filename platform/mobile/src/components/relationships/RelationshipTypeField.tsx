import { RELATIONSHIP_TYPES } from '@withal/common';
import { isDirectedType } from '@withal/core/relationships';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, FieldError, Text } from '../ui';
import {
  getRelationshipLabel,
  type RelationshipKind,
} from './relationshipLabels';

const KINDS = RELATIONSHIP_TYPES.flatMap((type): RelationshipKind[] =>
  isDirectedType(type)
    ? [
        { type, direction: 'outgoing' },
        { type, direction: 'incoming' },
      ]
    : [{ type, direction: 'outgoing' }],
);

const isSameKind = (left: RelationshipKind, right: RelationshipKind): boolean =>
  left.type === right.type &&
  (!isDirectedType(left.type) || left.direction === right.direction);

type RelationshipTypeFieldProps = {
  value: RelationshipKind;
  isDuplicate: boolean;
  onChange: (kind: RelationshipKind) => void;
};

export const RelationshipTypeField = ({
  value,
  isDuplicate,
  onChange,
}: RelationshipTypeFieldProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="gap-1 pt-1">
      <Text variant="label">{t('relationships.editor.type')}</Text>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {KINDS.map((kind) => (
          <Chip
            key={`${kind.type}:${kind.direction}`}
            role="radio"
            label={getRelationshipLabel(kind)}
            isSelected={isSameKind(kind, value)}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
      {isDuplicate && (
        <FieldError message={t('relationships.editor.duplicate')} />
      )}
    </View>
  );
};
