import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE_MS } from '../constants/limits';
import { selectNow } from '../store/selectors/session';
import { clockTicked, connectivityChanged } from '../store/slices/sessionSlice';
import { launchApp, resumeApp } from '../store/thunks/lifecycle';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

/** Launches the store, and feeds it the clock, the network state and returns to the foreground. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { network } = useServices();
  const now = useSelector(selectNow);

  useEffect(() => {
    dispatch(launchApp());
    return network.subscribe((isOnline) => dispatch(connectivityChanged(isOnline)));
  }, [dispatch, network]);

  // Ticks on the minute, so that the day changes exactly at local midnight.
  useEffect(() => {
    const timer = setTimeout(() => dispatch(clockTicked()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [dispatch, now]);

  useForegroundEffect(() => dispatch(resumeApp()));
}
