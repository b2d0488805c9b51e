// The package's main build reaches for Node's modules in a way that Metro can't bundle.
declare module 'exifr/dist/lite.esm.js' {
  export { default } from 'exifr';
}
