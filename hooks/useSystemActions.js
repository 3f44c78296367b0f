import { useDispatch } from 'react-redux';
import { FDA_NOTICES_URL } from '../constants/notices';
import { toastShown } from '../store/slices/sessionSlice';
import { useServices } from './useServices';

/** Actions that leave the app. Each shows a toast when the system refuses it. */
export function useSystemActions() {
  const dispatch = useDispatch();
  const { device, billing, logError } = useServices();

  async function openExternal(targetName, open) {
    try {
      await open();
    } catch (error) {
      logError('openExternal', error);
      dispatch(toastShown('error', `Couldn’t open ${targetName}.`));
    }
  }

  return {
    shareText: (text) => openExternal('sharing', () => device.shareText(text)),
    openSettings: () => openExternal('Settings', device.openSettings),
    openFdaNotices: () => openExternal('fda.gov', () => device.openUrl(FDA_NOTICES_URL)),
    manageSubscription: () => openExternal('the store', billing.manage),
  };
}
