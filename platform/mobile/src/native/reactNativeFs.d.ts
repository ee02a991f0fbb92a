import 'react-native-fs';

// The library exports this constant, but its type declarations omit it.
declare module 'react-native-fs' {
  export const ExternalCachesDirectoryPath: string | null | undefined;
}
