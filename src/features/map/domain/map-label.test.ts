import { toMapLabel } from './map-label';

test.each([
  ['São João do Tauape, 1º', 'São João do Tauape, 1º'],
  ['Sa\u0303o Jose\u0301', 'São José'],
  ['UFC – Campus d’Água', "UFC - Campus d'Água"],
  ['Maracană', 'Maracana'],
  ['Estação🚉', 'Estação'],
])('%s is labelled %s', (text, expectedLabel) => {
  expect(toMapLabel(text)).toBe(expectedLabel);
});
