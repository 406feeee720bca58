// A browser keeps a field above its keyboard by itself, and has its own way to reload.
export { ScrollView as FieldsScrollView, ScrollView as ScreenScrollView } from 'react-native';

export const SCREEN_SCROLLING = {};
