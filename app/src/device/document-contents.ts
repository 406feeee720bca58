import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const base64Of = ({ uri }: DocumentPickerAsset): Promise<string> => new File(uri).base64();
