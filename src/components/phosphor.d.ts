import 'react-native-svg';

// The icons are imported from phosphor-react-native's TypeScript source, which passes className.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
