// fontkit constructs TextDecoder('ascii') when it is imported and for every table tag. On a phone,
// Expo's TextDecoder accepts only UTF-8, of which ASCII is a subset.
globalThis.TextDecoder = class extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label === 'ascii' ? 'utf-8' : label, options);
  }
};
