import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

type ListSectionProps = PropsWithChildren<{ title?: string }>;

/** A card of rows with separators between them. */
export const ListSection = ({
  title,
  children,
}: ListSectionProps): ReactElement => (
  <View className="gap-2">
    {title !== undefined && (
      <Text
        role="heading"
        variant="label"
        className="pt-1 text-muted-foreground"
      >
        {title}
      </Text>
    )}
    <Card className="py-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
    </Card>
  </View>
);
