import { useDispatch } from 'react-redux';
import MessagePage from '../../components/MessagePage';
import { launchApp } from '../../store/thunks/lifecycle';

export default function LoadErrorScreen({ loadStatus }) {
  const dispatch = useDispatch();
  if (loadStatus === 'newerFormat') {
    return (
      <MessagePage
        icon="arrow-up-circle"
        title="Update PantryFlag"
        message="Your pantry was saved by a newer version of the app. Nothing has been changed. Update the app to open it."
      />
    );
  }
  return (
    <MessagePage
      icon="file-tray"
      tone="amber"
      title="Couldn’t open your pantry"
      message="This phone’s storage couldn’t be read. Nothing has been changed."
      action={{ label: 'Try again', onPress: () => dispatch(launchApp()) }}
    />
  );
}
