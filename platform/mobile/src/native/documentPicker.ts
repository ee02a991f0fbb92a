import type { FileStore } from '@withal/core/services';
import type { DocumentPicker } from '../services';
import { pickDocuments } from './pickDocuments';
import { saveDocuments } from './saveDocuments';

export const createDocumentPicker = (fileStore: FileStore): DocumentPicker => ({
  pickDocuments: () => pickDocuments(fileStore),
  saveDocuments,
});
