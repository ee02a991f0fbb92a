import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useMemberPickerStore } from '../stores/memberPickerStore';

export type MemberPickerOptions = {
  title: string;
  /** In single mode, a tap picks the member and closes the picker. */
  mode: 'single' | 'multiple';
  selectedIds: string[];
  excludedIds?: string[];
  confirmLabel?: string;
};

type OpenMemberPicker = (
  options: MemberPickerOptions,
  onPick: (memberIds: string[]) => void,
) => void;

/** onPick is not called when the user cancels. */
export const useMemberPicker = (): OpenMemberPicker => {
  const navigation = useNavigation();
  return (options, onPick) => {
    Keyboard.dismiss();
    useMemberPickerStore.setState({ onPick });
    navigation.navigate('MemberPicker', options);
  };
};
