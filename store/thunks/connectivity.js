import { connectivityChanged } from '../slices/sessionSlice';

/** Reads the network state again, and resolves to whether the phone is online. */
export const refreshConnectivity =
  () =>
  async (dispatch, _getState, { network }) => {
    const isOnline = await network.checkIsOnline();
    dispatch(connectivityChanged(isOnline));
    return isOnline;
  };
