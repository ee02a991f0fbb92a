import { useNavigation } from '@react-navigation/native';
import { useImportStore, type ImportSource } from '../../stores/importStore';

/** Returns a function that opens Import preview for a source. */
export const useImportPreview = (): ((source: ImportSource) => void) => {
  const navigation = useNavigation();
  return (source) => {
    useImportStore.setState({ source });
    navigation.navigate('ImportPreview');
  };
};
