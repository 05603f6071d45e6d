// The package's main entry requires the native module; its NDEF codec does not.
declare module 'react-native-nfc-manager/dist/ndef-lib' {
  const Ndef: typeof import('react-native-nfc-manager').Ndef;
  export default Ndef;
}
