import { decodeLabels, encodeLabels } from './digitsAlphabet';

it('encodes digits, letters and symbols with the labels that the committed model was trained on', () => {
  expect(encodeLabels('٠٩ 09 ايء Maybn ،&')).toBe('AJ 09 aLM PSRQT ,*');
});

it('decodes Arabic-Indic digits and Arabic letters', () => {
  expect(decodeLabels('zBEEI/I/BD')).toBe('ه١٤٤٨/٨/١٣');
});
