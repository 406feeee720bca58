import type { DocumentPickerAsset } from 'expo-document-picker';

export const base64Of = ({ file }: DocumentPickerAsset): Promise<string> =>
  new Promise((resolve, reject) => {
    if (!file) throw new Error('The picker gave no file');
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('The file could not be read', { cause: reader.error }));
    reader.readAsDataURL(file);
  });
