import MessagePage from '../../components/MessagePage';

export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <MessagePage
      icon="construct"
      tone="amber"
      title="Something went wrong"
      message="That screen couldn’t be shown. Everything you saved is still on this phone."
      action={{ label: 'Start again', onPress: () => resetErrorBoundary() }}
    />
  );
}
