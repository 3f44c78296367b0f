import Ionicons from '@expo/vector-icons/Ionicons';

/** Decorative: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
