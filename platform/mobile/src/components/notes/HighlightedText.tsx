import { PALETTE } from '@withal/common';
import { splitByMatches } from '@withal/core/notes';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { useAccentColors } from '../../theme';
import { Text, type TextProps } from '../ui';

type HighlightedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  searchTerms: string[];
};

export const HighlightedText = ({
  text,
  searchTerms,
  ...textProps
}: HighlightedTextProps): ReactElement => {
  const backgroundColor = useAccentColors(PALETTE.amber).avatar;
  return (
    <Text {...textProps}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText
            key={index}
            className="font-semibold"
            style={{ backgroundColor }}
          >
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
};
