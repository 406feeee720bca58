import type { TextInputProps } from 'react-native';

/** What a field needs, beyond its own props, to do as they say. A phone's needs nothing. */
export const habitsOf: (field: TextInputProps) => TextInputProps = () => ({});
