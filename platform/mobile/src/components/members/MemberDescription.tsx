import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../ui';

const MAX_SHORT_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 4;

type MemberDescriptionProps = { description: string };

/** A long description is left-aligned and collapsed. */
export const MemberDescription = ({
  description,
}: MemberDescriptionProps): ReactElement => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isShort =
    description.length <= MAX_SHORT_LENGTH &&
    description.split('\n').length <= COLLAPSED_LINE_COUNT;
  if (isShort) return <Text className="px-2 text-center">{description}</Text>;
  return (
    <Card className="my-1 pb-1">
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {description}
      </Text>
      <Button
        label={t(
          isExpanded ? 'members.detail.showLess' : 'members.detail.showMore',
        )}
        variant="ghost"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
};
