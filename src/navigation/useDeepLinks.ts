import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { sheetClosed, sheetOpened, urlHandled } from '../redux/slices/shellSlice';
import { prefillCapture } from '../redux/thunks/capture';
import { getCaptureLinkText } from './captureLink';
import { getDeepLinkAction } from './deepLinks';

/** Opens the pending `tendril://` URLs in order. Call it after the navigator has mounted. */
export function useDeepLinks(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const pendingUrls = useAppSelector((state) => state.shell.pendingUrls);

  useEffect(() => {
    const [url] = pendingUrls;
    if (url === undefined) {
      return;
    }
    dispatch(urlHandled());
    const captureText = getCaptureLinkText(url);
    if (captureText !== null) {
      void dispatch(prefillCapture(captureText));
      dispatch(sheetOpened('capture'));
      return;
    }
    const action = getDeepLinkAction(url);
    if (action) {
      dispatch(sheetClosed());
      navigation.dispatch(action);
    }
  }, [dispatch, navigation, pendingUrls]);
}
