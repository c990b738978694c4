import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Linking from 'expo-linking';
import * as Speech from 'expo-speech';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { bindOverlayStore, createOverlayStore } from '@/core/navigation/overlay-store';

import { expoLinkOpener } from './expo-link-opener';
import { expoSoundPlayer } from './expo-sound-player';
import { expoSpeechPlayer } from './expo-speech-player';
import { expoFileStore } from './expo-storage';
import { NativeTimePicker } from './native-time-picker';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), getAvailableVoicesAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('audio', () => {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  };

  beforeEach(() => {
    jest.mocked(createAudioPlayer).mockReturnValue(player);
    jest.mocked(Speech.speak).mockImplementation((_text, options) => options.onDone());
    jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([
      { identifier: 'pt-pt-x-jfb-local', language: 'pt-PT' },
      { identifier: 'pt-br-x-afs-network', language: 'pt-BR' },
      { identifier: 'pt-br-x-afs-local', language: 'pt-BR' },
    ]);
  });

  it('sets the only mode in which iOS ducks and plays in the background', async () => {
    await expoSoundPlayer.prepareSession();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('releases the player when the alert has ended', async () => {
    const playback = expoSoundPlayer.playAlert();
    await jest.advanceTimersByTimeAsync(0);
    expect(player.release).not.toHaveBeenCalled();

    player.addListener.mock.lastCall[1]({ didJustFinish: true });
    await playback;

    expect(player.release).toHaveBeenCalled();
  });

  it('releases the player when the alert never ends', async () => {
    const playback = expoSoundPlayer.playAlert();

    await jest.runAllTimersAsync();
    await playback;

    expect(player.release).toHaveBeenCalled();
  });

  it('resolves when no player can be created', async () => {
    jest.mocked(createAudioPlayer).mockImplementation(() => {
      throw new Error('no audio');
    });

    await expect(expoSoundPlayer.playAlert()).resolves.toBeUndefined();
  });

  it('selects an offline Brazilian voice in the form that the platform accepts', async () => {
    await expoSpeechPlayer.speak('Benfica', 'pt');

    const expected = isAndroid
      ? { language: 'pt', voice: 'pt-br-x-afs-local' }
      : { language: 'pt-BR' };
    expect(Speech.speak).toHaveBeenCalledWith('Benfica', expect.objectContaining(expected));
  });

  it('holds the audio focus only until the speech has failed', async () => {
    jest
      .mocked(Speech.speak)
      .mockImplementation((_text, options) => options.onError(new Error('no engine')));

    await expoSpeechPlayer.speak('Benfica', 'pt');

    expect(player.play).toHaveBeenCalled();
    expect(player.release).toHaveBeenCalled();
  });
});

describe('links', () => {
  it('opens an https page in the in-app browser', async () => {
    await expoLinkOpener.openWebPage('https://example.invalid/news');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://example.invalid/news');
  });

  it.each([
    'http://example.invalid',
    'intent://scan',
    'chegadinho://settings',
    'https://user@example.invalid',
  ])('refuses %s', async (url) => {
    const result = await expoLinkOpener.openWebPage(url);

    expect(result.error.messageKey).toBe('linkFailed');
    expect(WebBrowser.openBrowserAsync).not.toHaveBeenCalled();
  });

  it('passes only the destination to the maps app', async () => {
    await expoLinkOpener.openWalkingDirections({ lat: -3.7, lon: -38.5 });

    expect(Linking.openURL).toHaveBeenCalledWith(
      isAndroid ? 'geo:-3.7,-38.5?q=-3.7,-38.5' : 'maps://?daddr=-3.7,-38.5&dirflg=w',
    );
  });
});

// The preset backs expo-file-system with the library's own in-memory mock.
describe('files', () => {
  afterEach(async () => {
    for (const name of (await expoFileStore.listNames()).value) await expoFileStore.remove(name);
  });

  it('moves a written file to a new name', async () => {
    await expoFileStore.writeText('temporary', 'Maracanaú');

    await expoFileStore.move('temporary', 'final');

    expect((await expoFileStore.listNames()).value).toEqual(['final']);
    expect((await expoFileStore.readText('final')).value).toBe('Maracanaú');
  });

  it('does not move onto an existing file', async () => {
    await expoFileStore.writeText('temporary', 'new');
    await expoFileStore.writeText('final', 'old');

    const result = await expoFileStore.move('temporary', 'final');

    expect(result.error.messageKey).toBe('storageWriteFailed');
    expect((await expoFileStore.readText('final')).value).toBe('old');
  });

  it('fails to read a missing file', async () => {
    expect((await expoFileStore.readText('missing')).error.messageKey).toBe('storageReadFailed');
  });

  it('ignores the removal of a missing file', async () => {
    expect((await expoFileStore.remove('missing')).isOk()).toBe(true);
  });
});

describe('time picker', () => {
  const provideOverlayStore = bindOverlayStore(createOverlayStore());

  function createPicker(onConfirm) {
    return provideOverlayStore(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NativeTimePicker
          title="Title"
          initialTime="22:30"
          onConfirm={onConfirm}
          onCancel={() => {}}
        />
      </SafeAreaInsetsContext>,
    );
  }

  function getLibraryProps() {
    return jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
  }

  it('opens at the initial time in the zone of Ceará', async () => {
    await render(createPicker(jest.fn()));

    expect(getLibraryProps().timeZoneName).toBe('America/Fortaleza');
    expect(getLibraryProps().value.toISOString()).toContain('T01:30');
  });

  it('confirms the picked instant as a time at UTC−3', async () => {
    const onConfirm = jest.fn();
    await render(createPicker(onConfirm));

    await act(() => getLibraryProps().onValueChange({}, new Date('2026-01-01T11:00:00Z')));
    if (!isAndroid) await fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));

    expect(onConfirm).toHaveBeenCalledWith('08:00');
  });

  (isAndroid ? it : it.skip)(
    'does not reopen the dialog when its parent renders again',
    async () => {
      await render(createPicker(jest.fn()));

      await screen.rerender(createPicker(jest.fn()));

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    },
  );
});
