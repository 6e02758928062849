// The bar's own entry point leaves the library's other shapes out of the bundle.
declare module 'react-native-progress/Bar' {
  export {Bar as default} from 'react-native-progress';
}
