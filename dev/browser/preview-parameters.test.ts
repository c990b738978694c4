import { parsePreviewParameters } from './preview-parameters';

describe('parsePreviewParameters', () => {
  it.each([
    ['now=2027-01-12T07:19', { now: Date.parse('2027-01-12T07:19:00-03:00') }],
    ['now=2027-01-12T07:19:30', { now: Date.parse('2027-01-12T07:19:30-03:00') }],
    ['position=-3.77,-38.56', { position: { lat: -3.77, lon: -38.56 } }],
    ['position=none', { position: null }],
    ['location=blocked', { location: 'blocked' }],
    ['network=server-error', { network: 'server-error' }],
    ['fontScale=2', { fontScale: 2 }],
    ['insets=47,34', { insets: { top: 47, bottom: 34 } }],
    ['storage={"profile":{"bike":true}}', { storage: { profile: { bike: true } } }],
  ])('parses %s', (queryString, expected) => {
    expect(parsePreviewParameters(queryString)).toEqual(expected);
  });

  it('ignores the parameters of the route', () => {
    expect(parsePreviewParameters('?fromId=parangaba')).toEqual({});
  });

  it.each([
    ['now', '2027-02-30T07:19'],
    ['now', '2027-13-01T07:19'],
    ['position', '95,-38'],
    ['location', 'yes'],
    ['fontScale', 'large'],
    ['insets', '47'],
    ['storage', '{'],
  ])('names the invalid parameter %s=%s', (name, value) => {
    expect(() => parsePreviewParameters(`${name}=${value}`)).toThrow(`${name}="${value}"`);
  });
});
