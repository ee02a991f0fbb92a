import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { PAGE_MARGIN } from '../../theme';
import { Screen } from './Screen';
import { useBottomInset } from './useBottomInset';

// Keeps the error below a focused field visible above the keyboard.
const KEYBOARD_CLEARANCE = 56;

type ScrollScreenProps = PropsWithChildren<{
  header?: ReactNode;
  /** Actions at the bottom of the screen, or after content that overflows it. */
  footer?: ReactNode;
}>;

export const ScrollScreen = ({
  header,
  footer,
  children,
}: ScrollScreenProps): ReactElement => {
  const paddingBottom = useBottomInset() + PAGE_MARGIN;
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <View className="grow gap-3 px-5 pt-1">{children}</View>
        {!!footer && <View className="gap-2.5 px-5 pt-5">{footer}</View>}
      </KeyboardAwareScrollView>
    </Screen>
  );
};
