import { useEffect, type ReactElement } from 'react';
import { ImportFlow } from '../../components/backup/ImportFlow';
import { ImportHeader } from '../../components/backup/ImportHeader';
import { ScrollScreen } from '../../components/layout';
import { useImportStore } from '../../stores/importStore';

export const ImportPreviewScreen = (): ReactElement => {
  const source = useImportStore((state) => state.source);
  // A source can hold a decrypted backup and its key, so it is released on exit.
  useEffect(() => () => useImportStore.setState({ source: null }), []);

  if (!source) return <ScrollScreen header={<ImportHeader />} />;
  return <ImportFlow source={source} />;
};
