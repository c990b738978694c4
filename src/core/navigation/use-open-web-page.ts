import { useDevices } from '@/core/devices/use-devices';
import { useNotices } from '@/core/notices/use-notices';

/** Returns a function that opens an https link and reports a failure to the rider. */
export function useOpenWebPage(): (url: string) => void {
  const { links } = useDevices();
  const { showError } = useNotices();
  return (url) => void links.openWebPage(url).orTee(showError);
}
